import { router } from 'expo-router';

import { ListGroup } from '@/components/ui/ListGroup';
import { LinkRow } from '@/components/ui/ListRow';

export function HelpGroup() {
  return (
    <ListGroup title="Good to know">
      <LinkRow
        icon="phone"
        tone="rose"
        title="When to call your doctor or midwife"
        onPress={() => router.navigate('/when-to-call')}
      />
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
