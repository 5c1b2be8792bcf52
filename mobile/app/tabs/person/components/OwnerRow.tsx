import { PersonRow } from '@/components/ui/PersonRow';
import { Row } from '@/components/ui/Row';
import { usePersonDetails } from '@/hooks/api/people';

import { describeMember } from '../../approvals/components/describe-member';

interface Props {
  id: string;
  /** Shown until the rest is here. */
  name?: string;
  onPress?: () => void;
}

/** Whose record is on screen, when it is not one's own. */
export function OwnerRow({ id, name = 'Another person', onPress }: Props) {
  const owner = usePersonDetails(id).data;
  if (!owner) return <Row title={name} onPress={onPress} />;
  return <PersonRow person={owner} subtitle={describeMember(owner)} onPress={onPress} />;
}
