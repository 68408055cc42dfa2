import { Text } from 'react-native';

/** The reference for the launch benchmark. */
export default function EmptyRoute() {
  return <Text>Empty app</Text>;
}
