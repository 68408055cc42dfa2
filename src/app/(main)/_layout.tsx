import { Stack } from 'expo-router';

// A deep link keeps the tabs beneath its screen.
export const unstable_settings = { anchor: '(tabs)' };

export default function MainLayout() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
