import { router } from 'expo-router';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type ScrollView, StyleSheet } from 'react-native';
import type { Attempt } from '@nursing/shared/records';
import { Button, TextButton } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Screen, TopBar } from '@/components/Screen';
import { Bullets, Section } from '@/components/Section';
import { Column, Line } from '@/components/Stack';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { draftOfRewrite } from '@/queries/attempts';
import { askForRatingOnce } from '@/queries/profile';
import { Criteria } from '../common/Criteria';
import { editCopy, editorHref } from '../common/navigation';
import { FlagButton } from './FlagButton';
import { Headline } from './Headline';
import { ReportSheet } from './ReportSheet';
import { Rewrite } from './Rewrite';

const GOOD_RESULT = 80;
const READ_BEFORE_RATING_MS = 4000;
/** How much of its section shows by the time that the rewrite's first lines do. */
const REWRITE_IN_VIEW = 260;

function Details({
  attempt: { rubric, criterionScores, worked, improve },
}: {
  attempt: Attempt;
}): ReactElement {
  return (
    <>
      <Section title="How it scored">
        <Criteria rubric={rubric} scores={criterionScores} />
      </Section>
      <Section title="What worked" icon="checkmark-circle" tone="green">
        {worked.length > 0 ? (
          <Bullets items={worked} tone="green" />
        ) : (
          <Text tone="soft">Nothing here earned credit yet. Start with the fix above.</Text>
        )}
      </Section>
      {improve.length > 1 && (
        <Section title="What else to improve" icon="trending-up">
          <Bullets items={improve.slice(1)} />
        </Section>
      )}
    </>
  );
}

export function Feedback({ attempt, score }: { attempt: Attempt; score: number }): ReactElement {
  const { questionId, text, rewrite } = attempt;
  const [isReporting, setIsReporting] = useState(false);
  const [isAtRewrite, setIsAtRewrite] = useState(false);
  const scroller = useRef<ScrollView>(null);
  const rewriteTop = useRef(0);
  const saveRewrite = (start: string): void =>
    router.navigate(editorHref(questionId, draftOfRewrite(attempt, start)));

  useEffect(() => {
    if (score < GOOD_RESULT) return;
    const timer = setTimeout(() => void askForRatingOnce(), READ_BEFORE_RATING_MS);
    return () => clearTimeout(timer);
  }, [score]);

  function showRewrite(): void {
    scroller.current?.scrollTo({ y: rewriteTop.current + space.section, animated: false });
    setIsAtRewrite(true);
  }

  return (
    <Screen
      scrollRef={scroller}
      onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
        const { height } = layoutMeasurement;
        // A browser reports the end of a scroll even once this screen is covered and has no height.
        if (height > 0) setIsAtRewrite(contentOffset.y + height >= rewriteTop.current + REWRITE_IN_VIEW);
      }}
      header={
        <TopBar title="Feedback">
          <FlagButton attempt={attempt} />
        </TopBar>
      }
      footer={
        <Line gap="xs">
          <Tap haptic="light" onPress={() => editCopy(questionId, attempt.id)} style={styles.retry}>
            <Icon name="refresh" tone="lilac" size={22} />
            <Text face="caption" tone="lilac">
              Retry
            </Text>
          </Tap>
          {rewrite && (
            <Button
              main
              grow
              label={isAtRewrite ? 'Save rewrite as new attempt' : 'See stronger version'}
              icon={isAtRewrite ? 'arrow-forward' : 'arrow-down'}
              onPress={isAtRewrite ? () => saveRewrite(rewrite) : showRewrite}
            />
          )}
        </Line>
      }
    >
      <Column
        gap="gutter"
        onLayout={({ nativeEvent }) => {
          rewriteTop.current = nativeEvent.layout.height;
        }}
      >
        <Headline attempt={attempt} score={score} />
        <Details attempt={attempt} />
      </Column>
      {rewrite && (
        <Section title="A stronger version" icon="sparkles">
          <Rewrite answer={text} rewrite={rewrite} />
        </Section>
      )}
      <Column gap="xs" centered>
        <Text face="caption" tone="soft" centered>
          AI feedback can be wrong and can miss an unsafe step. It describes this answer, and predicts no
          hiring decision.
        </Text>
        <TextButton label="Report this feedback" onPress={() => setIsReporting(true)} />
      </Column>
      {isReporting && <ReportSheet attempt={attempt} onClose={() => setIsReporting(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  retry: { alignItems: 'center', marginLeft: -space.sm, paddingHorizontal: space.sm },
});
