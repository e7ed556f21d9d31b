import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, useWindowDimensions, View } from 'react-native';

import { Notice, themedStyles, Type, useTokens } from '@/components/ui';

type Answer = Pick<UseQueryResult, 'isFetching' | 'isPending' | 'isError' | 'refetch'>;

export function RoadsNotice({ answer }: { answer: Answer }) {
  return (
    <Notice
      compact
      kind="error"
      title="The drive could not be worked out"
      message="Your stops are kept, and Navigate still works."
      action={{ label: 'Retry', onPress: () => void answer.refetch() }}
    />
  );
}

interface PreviewListProps {
  label: string;
  answer: Answer;
  /** Of the window's height. */
  share?: number;
  children: ReactNode;
}

/** What a choice in a dialog would give. Its height is fixed, so that the buttons stay under the finger. */
export function PreviewList({ label, answer, share = 0.3, children }: PreviewListProps) {
  const styles = useStyles();
  const { colors } = useTokens();
  const { height } = useWindowDimensions();
  return (
    <View style={{ height: share * height }}>
      {answer.isError ? (
        <RoadsNotice answer={answer} />
      ) : (
        <ScrollView
          nestedScrollEnabled
          tabIndex={0}
          role="group"
          aria-label={label}
          aria-busy={answer.isFetching}
        >
          {!answer.isPending && children}
        </ScrollView>
      )}
      {answer.isFetching && (
        <View style={styles.veil}>
          <ActivityIndicator color={colors.clayInk} aria-label="Working it out" />
        </View>
      )}
    </View>
  );
}

export function PreviewRow({ tile, title, detail }: { tile: ReactNode; title: string; detail: string }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      {tile}
      <View style={styles.words}>
        <Type variant="asideBold">{title}</Type>
        <Type variant="caption" color="inkSoft">
          {detail}
        </Type>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  veil: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    opacity: 0.7,
    backgroundColor: colors.cardLifted,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  words: { flex: 1 },
}));
