import { CHALLENGE_WORKOUT_ID } from '@quickfire/domain';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from 'components/Button';
import { Card } from 'components/Card';
import { ScreenHeader, SectionHeader } from 'components/headers';
import { Column } from 'components/layout';
import { ListCardCell } from 'components/ListCard';
import { Screen } from 'components/Screen';
import { ScrollContent, useContentPadding } from 'components/ScrollContent';
import { EmptyState, QueryFallback } from 'components/states';
import { Statistics } from 'components/Statistics';
import { pluralizeNoun } from 'format/quantities';
import { useStreak } from 'hooks/progress';
import { useSessionHistoryQuery, useWeekTotalsQuery } from 'hooks/sessions';
import { useCurrentDate } from 'hooks/usePreloadedData';
import { SessionRow } from './SessionRow';
import { WeekChart } from './WeekChart';

function WeekOverview({ currentDate }) {
  const [selectedDate, setSelectedDate] = useState(currentDate);
  const query = useWeekTotalsQuery(selectedDate);
  const { best } = useStreak();
  const week = query.data;
  return (
    <Column gap={12} style={styles.overview}>
      {week ? (
        <>
          <WeekChart week={week} currentDate={currentDate} onWeekChange={setSelectedDate} />
          <Card padding={14}>
            <Statistics
              items={[
                {
                  label: pluralizeNoun(week.completedCount, 'Workout'),
                  value: week.completedCount,
                },
                { label: 'kcal', value: week.kcal },
                { label: 'Best streak', value: best },
              ]}
            />
          </Card>
        </>
      ) : (
        <QueryFallback query={query} skeletonHeights={[254, 74]} />
      )}
      <SectionHeader title="All workouts" />
    </Column>
  );
}

export function HistoryScreen({ navigation }) {
  const currentDate = useCurrentDate();
  const query = useSessionHistoryQuery();
  const contentPadding = useContentPadding();
  const sessions = query.data;

  return (
    <Screen header={<ScreenHeader title="History" />}>
      {sessions?.length > 0 ? (
        <FlashList
          data={sessions}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <ListCardCell index={index} rowCount={sessions.length} dividerInset={68}>
              <SessionRow session={item} currentDate={currentDate} />
            </ListCardCell>
          )}
          ListHeaderComponent={<WeekOverview currentDate={currentDate} />}
          onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={contentPadding}
        />
      ) : (
        <ScrollContent>
          {sessions ? (
            <EmptyState
              icon="stats-chart-outline"
              title="No workouts yet"
              message="Finish your first one and your minutes, calories and streak will show here."
            >
              <Button
                label="See today’s challenge"
                onPress={() => navigation.navigate('Preview', { workoutId: CHALLENGE_WORKOUT_ID })}
              />
            </EmptyState>
          ) : (
            <QueryFallback query={query} skeletonHeights={[254, 74, 200]} />
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ overview: { paddingBottom: 12 } });
