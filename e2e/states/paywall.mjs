import { pressControls } from '../support/actions.mjs';

const PAYWALL_URL = '/paywall?scenario=emptyJournal&themeId=animals';

const pressBuy = (page) => pressControls(page, /^Buy for/);

export default [
  { name: 'paywall-offer', url: PAYWALL_URL },
  { name: 'paywall-long-name', url: '/paywall?scenario=longText' },
  { name: 'paywall-egg-cell', url: '/paywall?scenario=beforeWeek1' },
  { name: 'paywall-loading', url: `${PAYWALL_URL}&purchase=slow` },
  { name: 'paywall-offline', url: `${PAYWALL_URL}&purchase=offline` },
  { name: 'paywall-unavailable', url: `${PAYWALL_URL}&purchase=unavailable` },
  ...['purchased', 'cancelled', 'refused', 'pending'].map((result) => ({
    name: `paywall-${result}`,
    url: `${PAYWALL_URL}&purchase=${result}`,
    prepare: pressBuy,
  })),
  {
    name: 'paywall-nothing-to-restore',
    url: PAYWALL_URL,
    prepare: (page) => pressControls(page, 'Restore purchase'),
  },
];
