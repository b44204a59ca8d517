import Cloud from 'lucide-react-native/icons/cloud';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ImageIcon from 'lucide-react-native/icons/image';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { version } from '../../package.json';
import { AppLogo } from '../components/AppLogo';
import {
  AppBar,
  AppText,
  GroupLabel,
  ListGroup,
  ListItem,
  Screen,
  ScrollColumn,
} from '../components/ui';
import { spacing } from '../theme';

export function AboutScreen({ onBack }: { onBack: () => void }): ReactNode {
  return (
    <Screen isEdgeToEdge>
      <AppBar title="About and privacy" onBack={onBack} />
      <ScrollColumn>
        <View style={styles.identity}>
          <AppLogo />
          <View>
            <AppText variant="title" isCentered>
              Formfern
            </AppText>
            <AppText variant="caption" color="mutedForeground" isCentered>
              Version {version}
            </AppText>
          </View>
        </View>

        <GroupLabel>Where your data is</GroupLabel>
        <ListGroup>
          <ListItem
            icon={Cloud}
            title="In your Google Drive"
            detail="Every form and response. They stay yours if you stop using Formfern."
          />
          <ListItem
            icon={Smartphone}
            title="On this phone"
            detail="Copies for offline use, and answers waiting in the Outbox. Signing out clears them."
          />
          <ListItem
            icon={Server}
            title="On Formfern’s server"
            detail="Your name, email, encrypted Google access, Pro status, notification switches, check-ins and a receipt for each response sent. Never the answers."
          />
        </ListGroup>

        <GroupLabel>What is shared</GroupLabel>
        <ListGroup>
          <ListItem
            icon={Sparkles}
            title="Descriptions for AI drafting"
            detail="Only the text you type in Describe goes to the AI service."
          />
          <ListItem
            icon={ImageIcon}
            title="Images you add"
            detail="Kept at an unlisted link so that Google can copy them, then deleted."
          />
          <ListItem
            icon={EyeOff}
            title="Nothing else"
            detail="No ads, no analytics and no tracking."
          />
        </ListGroup>

        <AppText
          variant="caption"
          color="mutedForeground"
          isCentered
          style={styles.disclaimer}
        >
          Formfern is an independent app, not made or endorsed by Google. Google
          Forms and Google Drive are trademarks of Google LLC.
        </AppText>
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.md, paddingTop: spacing.sm },
  disclaimer: { paddingTop: spacing.md },
});
