import { useRef } from 'react';
import { View } from 'react-native';
import { Button } from 'components/Button';
import { ConcentricDiscs, Gradient } from 'components/Gradient';
import { ScreenHeader } from 'components/headers';
import { Column } from 'components/layout';
import { Logo } from 'components/Logo';
import { Screen } from 'components/Screen';
import { ScrollContent } from 'components/ScrollContent';
import { CompactText, Text } from 'components/Text';
import { useServices } from 'context/ServicesContext';
import { useAction } from 'hooks/useAction';
import { useUser } from 'hooks/user';
import { RADII, createStyleHook } from 'theme';
import { OwnUsernameCard } from './OwnUsernameCard';

/** The share sheet takes an image without a caption, so the card carries the whole invitation. */
export function InviteScreen() {
  const styles = useStyles();
  const { sharing } = useServices();
  const { username } = useUser();
  const cardRef = useRef(null);
  const [shareCard, isSharing] = useAction(() => sharing.shareView(cardRef));

  return (
    <Screen
      header={<ScreenHeader title="Invite friends" />}
      footer={
        <Button label="Share invite" icon="share-outline" isBusy={isSharing} onPress={shareCard} />
      }
    >
      <ScrollContent>
        <View style={styles.frame}>
          <View ref={cardRef} collapsable={false}>
            <Gradient name="primary" style={styles.card}>
              <ConcentricDiscs sizes={[160, 260, 360]}>
                <Logo size={104} />
              </ConcentricDiscs>
              <Column gap={4}>
                <Text variant="titleLarge" color="onFill" isCentered>
                  Train with me on Quickfire
                </Text>
                <Text color="onFillMuted" isCentered>
                  Seven minutes. No equipment.
                </Text>
              </Column>
              <Column isCentered style={styles.username}>
                <CompactText variant="overline" color="onFillMuted">
                  Add me
                </CompactText>
                <CompactText variant="titleSmall" color="premiumFill" adjustsFontSizeToFit>
                  @{username}
                </CompactText>
              </Column>
              <Text variant="bodySmall" color="onFillMuted" isCentered>
                Get it on the App Store or Google Play.
              </Text>
            </Gradient>
          </View>
        </View>
        <OwnUsernameCard />
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  // The corners are rounded outside the captured view, since some apps draw transparency black.
  frame: { overflow: 'hidden', borderRadius: RADII.heroCard },
  card: { gap: 24, paddingVertical: 40, paddingHorizontal: 20 },
  username: { paddingVertical: 12, borderRadius: RADII.card, backgroundColor: colors.overlayFill },
}));
