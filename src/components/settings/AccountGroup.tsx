import { format } from 'date-fns/format';
import Sparkles from 'lucide-react-native/icons/sparkles';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useStore } from '../../hooks/useStore';
import type { Entitlement } from '../../services/entitlement/entitlementRecords';
import { runInBackground } from '../../utils/logging';
import { Badge, Button, ListGroup, ListItem } from '../ui';

const SUBSCRIPTION_PAGE_URLS = {
  googlePlay: 'https://play.google.com/store/account/subscriptions',
  appStore: 'https://apps.apple.com/account/subscriptions',
};

const NON_BREAKING_DATE_FORMAT = 'd\u00A0MMM\u00A0yyyy';

function describePlan({ status, expiresAt }: Entitlement): string {
  if (expiresAt === null) {
    return status === 'expired' ? 'Your Pro has ended' : 'Free plan';
  }
  if (Date.parse(expiresAt) <= Date.now()) {
    return 'Renewal not confirmed yet';
  }
  const endDate = format(expiresAt, NON_BREAKING_DATE_FORMAT);
  return status === 'grace'
    ? `Payment failed. Update it by ${endDate} to keep Pro.`
    : `Active until ${endDate}`;
}

export function AccountGroup(): ReactNode {
  const { account, entitlement } = useServices();
  const plan = useStore(entitlement);
  return (
    <ListGroup>
      <ListItem
        icon={User}
        title={account.displayName || 'Google account'}
        detail={account.email}
      />
      <ListItem
        icon={Sparkles}
        iconTone={plan.status === 'grace' ? 'warning' : 'primary'}
        title="Formfern Pro"
        detail={describePlan(plan)}
        accessory={<PlanAction grantedBy={plan.grantedBy} />}
      />
    </ListGroup>
  );
}

function PlanAction({ grantedBy }: Pick<Entitlement, 'grantedBy'>): ReactNode {
  const { upgradeRequest } = useServices();
  if (grantedBy === null) {
    return (
      <Button
        label="Upgrade"
        isCompact
        onPress={() => upgradeRequest.setState({})}
      />
    );
  }
  if (grantedBy === 'operator') {
    return <Badge label="PRO" />;
  }
  return (
    <Button
      label="Manage"
      variant="secondary"
      isCompact
      onPress={() =>
        runInBackground(
          'openSubscriptionPage',
          Linking.openURL(SUBSCRIPTION_PAGE_URLS[grantedBy]),
        )
      }
    />
  );
}
