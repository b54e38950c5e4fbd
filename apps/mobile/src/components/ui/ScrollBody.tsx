import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme/theme';
import { useRefreshControl } from './use-refresh-control';

interface ScrollBodyProps {
  onRefresh?(): Promise<unknown>;
  children: ReactNode;
}

/** A screen's scrolling content, with the screen margin and a gap between its children. */
export function ScrollBody({ onRefresh, children }: ScrollBodyProps): ReactNode {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={bodyStyles.content}
    >
      {children}
    </ScrollView>
  );
}

export const bodyStyles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg, paddingTop: spacing.xs, gap: spacing.md },
});
