import { View } from 'react-native';
import { findInstructor } from 'catalog/instructors';
import { ConcentricDiscs } from 'components/Gradient';
import { BackButton } from 'components/headers';
import { InstructorPortrait } from 'components/InstructorPortrait';
import { Row } from 'components/layout';
import { Tag } from 'components/Tag';
import { Text } from 'components/Text';
import { RADII, createStyleHook } from 'theme';

const PORTRAIT_SIZES = {
  robot: 46,
  'boxing-trainer': 62,
  'calm-coach': 82,
  yogi: 62,
  cheerleader: 46,
};

export function PaywallHero({ title }) {
  const styles = useStyles();
  return (
    <>
      <Row style={styles.close}>
        <BackButton isModal tone="overlayLight" />
      </Row>
      <ConcentricDiscs sizes={[170, 270, 370]}>
        <Row gap={0}>
          {Object.entries(PORTRAIT_SIZES).map(([instructorId, size]) => (
            <View key={instructorId} style={[styles.portrait, { zIndex: size }]}>
              <InstructorPortrait instructor={findInstructor(instructorId)} size={size} />
            </View>
          ))}
        </Row>
      </ConcentricDiscs>
      <Tag icon="sparkles" label="Quickfire Plus" style={styles.tag} />
      <Text role="heading" variant="titleLarge" color="onFill" isCentered>
        {title}
      </Text>
    </>
  );
}

const useStyles = createStyleHook(({ gradients }) => ({
  close: { marginLeft: -8, marginTop: -4, marginBottom: -8 },
  portrait: {
    marginHorizontal: -6,
    padding: 3,
    borderRadius: RADII.round,
    backgroundColor: gradients.premium[0],
  },
  tag: { alignSelf: 'center', marginTop: 16, marginBottom: 10 },
}));
