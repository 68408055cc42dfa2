import { router } from 'expo-router';

import { ListGroup } from '@/components/ui/ListGroup';
import { LinkRow } from '@/components/ui/ListRow';

import { WhenToCallRow } from './WhenToCallRow';

export function PregnancyLinks() {
  return (
    <ListGroup>
      <LinkRow
        icon="feather"
        tone="teal"
        title="Update my pregnancy"
        description="Tell Plumlet if something has changed"
        onPress={() => router.navigate('/update-pregnancy')}
      />
      <WhenToCallRow />
    </ListGroup>
  );
}
