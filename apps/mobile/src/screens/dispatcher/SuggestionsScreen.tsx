import type { BoardLoad, SkippedLoad, Suggestion } from '@pourpace/shared/schemas/dispatch';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AssignmentSheet } from '../../components/board/AssignmentSheet';
import { SkippedLoadRow, SuggestionRow } from '../../components/board/SuggestionRows';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { QueryList } from '../../components/ui/QueryList';
import { Screen } from '../../components/ui/Screen';
import { showSuccess } from '../../components/ui/Toast';
import { useApplySuggestions, useSuggestions } from '../../hooks/use-dispatch';
import { describeError } from '../../i18n/describe-error';
import type { RouteProps } from '../../navigation/routes';
import { ApiError } from '../../services/api-errors';
import { colors } from '../../theme/theme';

type ListEntry = (Suggestion | SkippedLoad) & { id: string };

/** The statuses with which the server refuses a list whose loads, trucks or drivers have changed. */
const OUTDATED_LIST_STATUSES = [400, 404, 409, 422];

function isOutdatedListError(error: Error): boolean {
  return error instanceof ApiError && OUTDATED_LIST_STATUSES.includes(error.status);
}

function ApplyFooter({ suggestions, onOutdated }: { suggestions: Suggestion[]; onOutdated(): void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutate, error, isPending } = useApplySuggestions();
  const applySuggestions = (): void =>
    mutate(suggestions, {
      onSuccess() {
        navigation.goBack();
        showSuccess(t('board.suggestions.applied', { count: suggestions.length }));
      },
      onError(saveError) {
        if (isOutdatedListError(saveError)) onOutdated();
      },
    });
  return (
    <>
      {error && (
        <Notice
          tone="danger"
          title={isOutdatedListError(error) ? t('board.suggestions.outdated') : describeError(error)}
        />
      )}
      {suggestions.length > 0 ? (
        <Button
          icon="checkmark"
          label={t('board.suggestions.apply', { count: suggestions.length })}
          loading={isPending}
          onPress={applySuggestions}
        />
      ) : (
        <Button variant="secondary" label={t('board.suggestions.backToBoard')} onPress={navigation.goBack} />
      )}
    </>
  );
}

export function SuggestionsScreen({ route, navigation }: RouteProps<'Suggestions'>): ReactNode {
  const { t } = useTranslation();
  const { from, to, plantId } = route.params;
  const { data, error, refetch } = useSuggestions({ from, to, plant_id: plantId });
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const [selectedLoad, setSelectedLoad] = useState<BoardLoad | null>(null);
  const entries: ListEntry[] | undefined =
    data && [...data.skipped, ...data.items].map((entry) => ({ ...entry, id: entry.load_id }));
  const suggestions = data?.items ?? [];
  const isSelected = ({ load_id }: Suggestion): boolean => !excludedIds.includes(load_id);

  const toggleSuggestion = ({ load_id }: Suggestion): void =>
    setExcludedIds((ids) => (ids.includes(load_id) ? ids.filter((id) => id !== load_id) : [...ids, load_id]));
  const renderEntry = (entry: ListEntry): ReactNode =>
    'reason' in entry ? (
      <SkippedLoadRow skippedLoad={entry} onPress={() => setSelectedLoad(entry.load)} />
    ) : (
      <SuggestionRow suggestion={entry} isSelected={isSelected(entry)} onToggle={() => toggleSuggestion(entry)} />
    );

  const loadCount = entries?.length ?? 0;
  return (
    <Screen
      title={t('board.suggestions.title')}
      subtitle={
        loadCount > 0
          ? t('board.suggestions.summary', { suggestedCount: suggestions.length, count: loadCount })
          : undefined
      }
      footer={loadCount > 0 && <ApplyFooter suggestions={suggestions.filter(isSelected)} onOutdated={refetch} />}
    >
      <QueryList
        query={{ data: entries, error, refetch }}
        getSectionTitle={(entry) => t('reason' in entry ? 'board.suggestions.skipped' : 'board.suggestions.suggested')}
        renderItem={renderEntry}
        empty={{ icon: 'checkmark-done', color: colors.success, title: t('board.allAssigned') }}
      />
      {selectedLoad && (
        <AssignmentSheet
          load={selectedLoad}
          onClose={() => setSelectedLoad(null)}
          onOpenLoad={(loadId) => navigation.navigate('LoadDetail', { loadId })}
        />
      )}
    </Screen>
  );
}
