import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsPro } from '../../hooks/useIsPro';
import { useServices } from '../../hooks/useServices';
import { useStore } from '../../hooks/useStore';
import { PRO_FEATURES } from '../../services/entitlement/proFeatures';
import { spacing } from '../../theme';
import { runInBackground } from '../../utils/logging';
import {
  AppText,
  IconCircle,
  ListItem,
  Sheet,
  useIsShortWindow,
  useWaitUntilSheetCloses,
} from '../ui';
import { PRO_FEATURE_CONTENT } from './proFeatureContent';
import { PurchaseActions } from './PurchaseActions';

const GENERAL_CONTENT = {
  icon: Sparkles,
  headingPrefix: 'Do more',
};

/** The one upgrade sheet. It closes and resumes the tapped feature once the account has Pro. */
export function UpgradeSheet(): ReactNode {
  const { upgradeRequest } = useServices();
  const request = useStore(upgradeRequest);
  const isPro = useIsPro();
  const isShortWindow = useIsShortWindow();
  const waitUntilSheetCloses = useWaitUntilSheetCloses();
  // The feature outlasts the request, so that the text stays while the sheet closes.
  const [feature, setFeature] = useState(request?.feature);
  if (request && request.feature !== feature) {
    setFeature(request.feature);
  }

  useEffect(() => {
    if (request && isPro) {
      upgradeRequest.setState(null);
      runInBackground(
        'onUpgraded',
        waitUntilSheetCloses().then(request.onUpgraded),
      );
    }
  }, [request, isPro, upgradeRequest, waitUntilSheetCloses]);
  // A request belongs to a screen, so it must not outlive the navigator.
  useEffect(() => () => upgradeRequest.setState(null), [upgradeRequest]);

  const { icon, headingPrefix } = feature
    ? PRO_FEATURE_CONTENT[feature]
    : GENERAL_CONTENT;
  const heading = `${headingPrefix} with Formfern\u00A0Pro`;
  const otherFeatures = PRO_FEATURES.filter(other => other !== feature).map(
    other => PRO_FEATURE_CONTENT[other],
  );
  return (
    <Sheet
      isOpen={request !== null}
      title={heading}
      header={null}
      footer={<PurchaseActions />}
      onClose={() => upgradeRequest.setState(null)}
    >
      {!isShortWindow && (
        <View style={styles.icon}>
          <IconCircle icon={icon} />
        </View>
      )}
      <View style={styles.heading}>
        <AppText role="heading" variant="title" isCentered>
          {heading}
        </AppText>
        <AppText color="mutedForeground" isCentered>
          {feature ? 'And everything else in Pro:' : 'Everything in Pro:'}
        </AppText>
      </View>
      <View style={styles.features}>
        {otherFeatures.map(other => (
          <ListItem
            key={other.title}
            layout="flush"
            icon={other.icon}
            title={other.title}
            detail={other.detail}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  icon: { paddingTop: spacing.md },
  heading: {
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
  },
  features: { gap: spacing.xs, paddingHorizontal: spacing.sm },
});
