import { router } from 'expo-router';

import { ListGroup } from '@/components/ui/ListGroup';
import { LinkRow } from '@/components/ui/ListRow';
import { WhenToCallRow } from '@/components/week/WhenToCallRow';

export function HelpGroup() {
  return (
    <ListGroup title="Good to know">
      <WhenToCallRow />
      <LinkRow
        icon="shield"
        tone="teal"
        title="Privacy statement"
        onPress={() => router.navigate('/about')}
      />
      <LinkRow
        icon="book"
        tone="amber"
        title="Where the facts come from"
        onPress={() => router.navigate({ pathname: '/about', params: { section: 'sources' } })}
      />
    </ListGroup>
  );
}
