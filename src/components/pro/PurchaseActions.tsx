import { useMutation, useQuery } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import type { Product } from '../../platform/PurchaseService';
import type { PurchaseOutcome } from '../../services/entitlement/ProPurchases';
import { MIN_TOUCH_TARGET } from '../../theme';
import { logError } from '../../utils/logging';
import { AppText, Banner, Button, SkeletonBar, TextButton } from '../ui';

const STORE_ERROR_MESSAGE = 'The store isn’t responding.';

const OUTCOME_MESSAGES: Record<PurchaseOutcome, string | null> = {
  active: null,
  cancelled: null,
  inactive:
    'That subscription has expired or isn’t paid yet. Check it in your store account.',
  claimedByOtherAccount:
    'That subscription belongs to another Google account. Sign in with that one to use it.',
  unverified:
    'Couldn’t confirm your purchase yet. Try again; you won’t be charged twice.',
  notFound: 'This store account has no active Pro subscription.',
};

/** The footer of the upgrade sheet: the store's offers, or the reason that there are none. */
export function PurchaseActions(): ReactNode {
  const { platform } = useServices();
  const isOnline = useIsOnline();
  const products = useQuery({
    queryKey: ['products'],
    queryFn: () => platform.purchases.getProducts(),
  });

  if (products.data?.length === 0) {
    return (
      <Banner
        isInset
        tone="neutral"
        icon={Info}
        message="Purchases aren’t available in this build. Whoever gave you the app can turn on Pro for your account."
      />
    );
  }
  if (!isOnline) {
    return (
      <Banner
        isInset
        icon={WifiOff}
        message="You’re offline. Reconnect to upgrade."
      />
    );
  }
  if (products.data) {
    return <ProductButtons products={products.data} />;
  }
  return products.isError ? (
    <Banner
      isInset
      tone="error"
      icon={CircleAlert}
      message={STORE_ERROR_MESSAGE}
      action={{ label: 'Retry', onPress: products.refetch }}
    />
  ) : (
    <ProductSkeleton />
  );
}

/** As high as ProductButtons, so that the sheet does not move when the price arrives. */
function ProductSkeleton(): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading the price"
      style={styles.skeleton}
    >
      <SkeletonBar width="100%" height={48} />
      <SkeletonBar width={240} height={10} />
      <View style={styles.restorePlaceholder}>
        <SkeletonBar width={128} />
      </View>
    </View>
  );
}

function ProductButtons({ products }: { products: Product[] }): ReactNode {
  const { proPurchases } = useServices();
  const purchase = useMutation({
    mutationFn: (selection: Product | 'restore') =>
      selection === 'restore'
        ? proPurchases.restorePurchases()
        : proPurchases.buyProduct(selection.productId),
    onError: error => logError('purchase', error),
  });
  const pendingSelection = purchase.isPending ? purchase.variables : null;
  const failureMessage = purchase.isError
    ? `${STORE_ERROR_MESSAGE} Try again.`
    : purchase.data && OUTCOME_MESSAGES[purchase.data];

  return (
    <>
      {failureMessage ? (
        <Banner
          isInset
          tone="error"
          icon={CircleAlert}
          message={failureMessage}
        />
      ) : null}
      {products.map((product, index) => (
        <Button
          key={product.productId}
          label={`Upgrade · ${product.price} per ${product.period}`}
          variant={index === 0 ? 'primary' : 'secondary'}
          isBusy={pendingSelection === product}
          isDisabled={purchase.isPending}
          onPress={() => purchase.mutate(product)}
        />
      ))}
      <AppText variant="footnote" color="mutedForeground" isCentered>
        Renews automatically. Cancel any time in the store.
      </AppText>
      <TextButton
        label={
          pendingSelection === 'restore' ? 'Restoring…' : 'Restore purchase'
        }
        isDisabled={purchase.isPending}
        onPress={() => purchase.mutate('restore')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { alignItems: 'center', gap: 10 },
  restorePlaceholder: { height: MIN_TOUCH_TARGET, justifyContent: 'center' },
});
