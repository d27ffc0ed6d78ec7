import { endpoints } from '@pgc/shared';
import { useState } from 'react';
import { View } from 'react-native';
import { EmptyState, FloatingButton, PagedList, Segments } from '../../components';
import { useAppNavigation } from '../../navigation/params';
import { usePagedEndpoint } from '../../store';
import { makeStyles } from '../../theme';
import { useMarkRead } from '../activity/use-mark-read';
import { PlanCard } from './PlanCard';

const periods = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
] as const;

export function PlansTab({ groupId }: { groupId: string }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const [when, setWhen] = useState<'upcoming' | 'past'>('upcoming');
  const plans = usePagedEndpoint(endpoints.listPlans, { params: { id: groupId }, query: { when } });
  useMarkRead('plan', groupId);
  return (
    <>
      <PagedList
        list={plans}
        header={
          <View style={styles.periods}>
            <Segments label="Which plans" options={periods} value={when} onChange={setWhen} />
          </View>
        }
        renderItem={(plan) => <PlanCard plan={plan} />}
        empty={
          <EmptyState
            icon="calendar"
            title={`No ${when} plans`}
            message="Suggest a time and a place, and see who can come."
          />
        }
        rowsPerScreen={3}
        underFloatingButton
      />
      <FloatingButton
        label="New plan"
        onPress={() => navigation.navigate('NewPlan', { groupId })}
      />
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  periods: { paddingHorizontal: space.lg, paddingVertical: space.md },
}));
