import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';
import { fonts, Text, themedStyles, useWindowShape } from '../../ui';
import { splitByMarks, type Mark } from './marks';

const useStyles = themedStyles(({ tones }) => ({
  wide: { fontSize: 19, lineHeight: 28 },
  kept: {
    fontFamily: fonts.semiBold,
    color: tones.good.text,
    backgroundColor: tones.good.ground,
  },
  price: {
    fontFamily: fonts.semiBold,
    color: tones.info.text,
    backgroundColor: tones.info.ground,
  },
  flagged: {
    fontFamily: fonts.bold,
    color: tones.warning.text,
    backgroundColor: tones.warning.ground,
    textDecorationLine: 'underline',
  },
}));

export function MarkedText({
  text,
  marks,
  testID,
}: {
  text: string;
  marks: Mark[];
  testID: string;
}): ReactElement {
  const styles = useStyles();
  return (
    <Text testID={testID} style={useWindowShape().wide && styles.wide}>
      <Marked text={text} marks={marks} />
    </Text>
  );
}

/** The pieces alone, to go inside a text of another style. */
export function Marked({
  text,
  marks,
}: {
  text: string;
  marks: Mark[];
}): (ReactElement | string)[] {
  const styles = useStyles();
  return splitByMarks(text, marks).map((piece, index) =>
    piece.kind ? (
      <NativeText
        key={index}
        testID={`mark-${piece.kind}`}
        style={styles[piece.kind]}
      >
        {piece.text}
      </NativeText>
    ) : (
      piece.text
    ),
  );
}
