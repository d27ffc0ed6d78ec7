import { RsvpAnswer, type Plan } from '@pgc/shared';
import { Sheet } from '../../components';
import { PeopleList } from '../../components/PeopleList';

const answerNames: Record<RsvpAnswer, string> = { going: 'Going', maybe: 'Maybe', no: 'No' };

export const answerLabel = (answer: RsvpAnswer, count: number) =>
  `${answerNames[answer]} · ${count}`;

export function AnswersSheet({ plan, onClose }: { plan: Plan; onClose: () => void }) {
  return (
    <Sheet title="Who answered" onClose={onClose}>
      {RsvpAnswer.options.map((answer) => {
        const userIds = plan.answers
          .filter((one) => one.answer === answer)
          .map((one) => one.user_id);
        return (
          userIds.length > 0 && (
            <PeopleList
              key={answer}
              label={answerLabel(answer, userIds.length)}
              userIds={userIds}
            />
          )
        );
      })}
    </Sheet>
  );
}
