import { Platform } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CardHeading } from '@/components/ui/CardHeading';
import type { IconName } from '@/components/ui/Icon';
import { IllustratedText } from '@/components/ui/IllustratedText';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import type { Tone } from '@/constants/theme';

const PHONE_BACKUP_TEXT =
  Platform.OS === 'android'
    ? 'Your journal is left out of Google’s cloud backup, which is too small for your photos. On Android 9 or later, it comes along when you transfer straight to a new phone.'
    : 'Your entries and photos are part of your iPhone’s own backup, in iCloud or on your computer, so a new iPhone gets your whole journal.';

const TOPICS: { icon: IconName; tone: Tone; title: string; text: string }[] = [
  {
    icon: 'smartphone',
    tone: 'teal',
    title: 'On your phone',
    text: 'Your dates, words and photos are stored inside Plumlet, and it never uploads them. Its copies of your photos have no location tags. Deleting the app deletes your journal, so make a backup first.',
  },
  { icon: 'cloud', tone: 'amber', title: 'Your phone’s backup', text: PHONE_BACKUP_TEXT },
  {
    icon: 'share',
    tone: 'rose',
    title: 'What you share',
    text: 'Keepsakes, books and backup files go only where you send them. They have no password, so anyone who has the file can open it.',
  },
  {
    icon: 'bar-chart-2',
    tone: 'amber',
    title: 'Usage data',
    text: 'This is off unless you turn it on. When it’s on, Plumlet reports only that a screen was opened, an entry was created or an import finished, with no name, ID, words, photos or dates. As with anything online, the server can see your internet address.',
  },
  {
    icon: 'shopping-bag',
    tone: 'teal',
    title: 'The app store',
    text: 'Plumlet asks your phone’s app store about prices and what you own. The store handles any payment, and Plumlet never sees your payment details.',
  },
  {
    icon: 'lock',
    tone: 'terracotta',
    title: 'App lock',
    text: 'The lock keeps Plumlet closed to anyone who can’t unlock your phone. It doesn’t hide widgets or reminders. Discreet reminders leave the details off your lock screen.',
  },
];

export function PrivacyStatement() {
  return (
    <>
      <SurfaceCard tone="teal">
        <IllustratedText
          illustration="padlock"
          title="Your journal is yours alone"
          message="No account, no ads, and no way for us to read what you write."
        />
      </SurfaceCard>
      {TOPICS.map(({ text, ...heading }) => (
        <SurfaceCard key={heading.title}>
          <CardHeading {...heading} />
          <AppText color="textMuted">{text}</AppText>
        </SurfaceCard>
      ))}
    </>
  );
}
