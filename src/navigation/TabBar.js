import { CHALLENGE_WORKOUT_ID } from '@quickfire/domain';
import { Platform, View } from 'react-native';
import { Icon } from 'components/Icon';
import { IconButton } from 'components/IconButton';
import { Circle } from 'components/layout';
import { CompactText } from 'components/Text';
import { Touchable } from 'components/Touchable';
import { useHasRunningSession } from 'context/PlayerContext';
import { RADII, createStyleHook } from 'theme';

const TAB_ICONS = { Today: 'today', Workouts: 'fitness', Friends: 'people', Profile: 'person' };
// iOS has no trait for the role 'tab'.
const TAB_ROLE = Platform.select({ ios: 'button', default: 'tab' });
const TAB_HEIGHT = 52;
const PLAY_BUTTON_RISE = 18;
const MIN_BOTTOM_PADDING = 8;

/** The height that the tab bar covers, with its raised play button. */
export function getTabBarHeight(insets) {
  return PLAY_BUTTON_RISE + TAB_HEIGHT + Math.max(insets.bottom, MIN_BOTTOM_PADDING);
}

function Tab({ name, isSelected, onPress }) {
  const styles = useStyles();
  const color = isSelected ? 'primaryForeground' : 'onSurfaceMuted';
  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={name}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon
        name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
        size={24}
        color={color}
      />
      <CompactText
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={color}
        adjustsFontSizeToFit
      >
        {name}
      </CompactText>
    </Touchable>
  );
}

function PlayButton({ navigation }) {
  const styles = useStyles();
  const action = useHasRunningSession()
    ? {
        label: 'Open the running workout',
        icon: 'stopwatch',
        onPress: () => navigation.navigate('Player'),
      }
    : {
        label: 'Today’s challenge',
        icon: 'play',
        onPress: () => navigation.navigate('Preview', { workoutId: CHALLENGE_WORKOUT_ID }),
      };
  return (
    <Circle size={68} color="surface">
      <IconButton {...action} tone="filled" size={56} style={styles.playButton} />
    </Circle>
  );
}

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const tabs = state.routes.map(({ name }, index) => (
    <Tab
      key={name}
      name={name}
      isSelected={index === state.index}
      onPress={() => navigation.navigate(name)}
    />
  ));
  return (
    <View role="tablist" style={[styles.bar, { height: getTabBarHeight(insets) }]}>
      <View style={styles.background} />
      {tabs.slice(0, 2)}
      <PlayButton navigation={navigation} />
      {tabs.slice(2)}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    paddingHorizontal: 4,
    pointerEvents: 'box-none',
  },
  background: {
    position: 'absolute',
    top: PLAY_BUTTON_RISE,
    left: 0,
    right: 0,
    bottom: 0,
    borderTopLeftRadius: RADII.bubble,
    borderTopRightRadius: RADII.bubble,
    backgroundColor: colors.surface,
    boxShadow: '0 -2px 14px rgba(8, 12, 22, 0.12)',
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    height: TAB_HEIGHT,
    marginTop: PLAY_BUTTON_RISE,
  },
  playButton: { borderRadius: RADII.round, ...shadows.primary },
}));
