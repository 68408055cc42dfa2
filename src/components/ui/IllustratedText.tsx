import { useWindowDimensions } from 'react-native';

import { AppText } from './AppText';
import { Illustration, type IllustrationSource } from './Illustration';
import { Column, Row } from './Layout';

// The text moves beneath the drawing when it would be narrower than this at the default text size.
const MIN_TEXT_WIDTH = 140;

interface IllustratedTextProps {
  illustration: IllustrationSource;
  title: string;
  message: string;
}

/** A drawing beside a title and a sentence, for the inside of a card. */
export function IllustratedText({ illustration, title, message }: IllustratedTextProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="md" wrap>
      <Illustration source={illustration} size={72} />
      <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH * fontScale }}>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {message}
        </AppText>
      </Column>
    </Row>
  );
}
