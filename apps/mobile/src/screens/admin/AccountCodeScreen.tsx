import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card, HeroCard } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { Row } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { showError } from '../../components/ui/Toast';
import { useFeatures } from '../../hooks/use-features';
import { useCompany } from '../../hooks/use-session';
import type { RouteProps } from '../../navigation/routes';
import { colors, fonts, spacing } from '../../theme/theme';

function CodeCard({ code, validity }: { code: string; validity: string }): ReactNode {
  return (
    <HeroCard style={styles.codeCard}>
      <IconTile icon="key" color={colors.accent} size={56} />
      <AppText selectable variant="headline" align="center" style={styles.code}>
        {code}
      </AppText>
      <AppText variant="caption" color={colors.secondaryText}>
        {validity}
      </AppText>
    </HeroCard>
  );
}

function MailNotice({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const features = useFeatures().data;
  if (!features) return null;
  return features.mail ? (
    <Notice tone="success" icon="mail-outline" title={t('users.codeMailed')} message={email} />
  ) : (
    <Notice tone="info" title={t('users.codeNotMailed')} message={t('users.codeNotMailedHint')} />
  );
}

/** Shows a new invitation or reset code to the admin. The server cannot return it a second time. */
export function AccountCodeScreen({ route, navigation }: RouteProps<'AccountCode'>): ReactNode {
  const { t } = useTranslation();
  const { purpose, code, name, email } = route.params;
  const company = useCompany().name;
  const instruction = t(`users.codes.${purpose}.instruction`);
  const message = [t(`users.codes.${purpose}.greeting`, { company }), instruction, code].join('\n\n');
  return (
    <Screen
      title={t(`users.codes.${purpose}.title`)}
      subtitle={t('users.codeFor', { name })}
      footer={
        <Row gap="md">
          <Button fill label={t('common.done')} variant="secondary" onPress={navigation.goBack} />
          <Button
            fill
            label={t('users.shareCode')}
            icon="share-outline"
            onPress={() => Share.share({ message }).catch(showError)}
          />
        </Row>
      }
    >
      <ScrollBody>
        <CodeCard code={code} validity={t(`users.codes.${purpose}.validity`)} />
        <MailNotice email={email} />
        <Card style={styles.instruction}>
          <AppText variant="subtitle">{t('users.codeInstructionTitle')}</AppText>
          <AppText color={colors.secondaryText}>{instruction}</AppText>
        </Card>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  codeCard: { alignItems: 'center', paddingVertical: spacing.xl, paddingHorizontal: spacing.xs },
  code: { fontFamily: fonts.display },
  instruction: { gap: spacing.xs },
});
