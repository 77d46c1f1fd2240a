import { EmptyState } from '../../../components/molecules/EmptyState';
import { FooterBar, FooterButton } from '../../../components/templates/FooterBar';
import { ScrollContent } from '../../../components/templates/ScrollContent';
import type { CardSession } from '../../../domain/session';
import { useLaunchStudy } from '../../../hooks/connected/useLaunchStudy';
import { useGoBack } from '../../../hooks/useGoBack';
import { repeatSession } from '../../../store/thunks/startCards';
import { describeCompletedSession } from '../helpers';

export function SessionSummary({ session }: { session: CardSession }) {
  const goBack = useGoBack();
  const launchStudy = useLaunchStudy('popTo');
  return (
    <>
      <ScrollContent>
        <EmptyState
          icon="circleCheck"
          tint="green"
          title="Session complete"
          message={describeCompletedSession(session)}
        />
      </ScrollContent>
      <FooterBar>
        <FooterButton
          label="Go again"
          variant="secondary"
          onPress={() => launchStudy(repeatSession(session))}
        />
        <FooterButton label="Done" onPress={goBack} />
      </FooterBar>
    </>
  );
}
