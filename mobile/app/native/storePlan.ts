import type { SubscriptionPlan } from '@fernlark/mobile/app/dependencies';
import type { ProductSubscription, ProductSubscriptionAndroid, SubscriptionOffer } from 'expo-iap';

const ISO_PERIOD = /^P(\d+)([DWMY])$/;
const ISO_PERIOD_UNITS: Record<string, SubscriptionPlan['period']['unit']> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

/** The offer whose only phase is the recurring price, so that the paywall shows exactly what is billed. */
export function getBasePlanOffer(product: ProductSubscriptionAndroid): SubscriptionOffer | undefined {
  return product.subscriptionOffers.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
}

/** Returns null when the store does not state the period, since the paywall must show it. */
export function getSubscriptionPlan(product: ProductSubscription): SubscriptionPlan | null {
  if (product.platform === 'ios') {
    const { displayNameIOS: title, displayPrice, subscriptionPeriodUnitIOS: unit } = product;
    if (!unit || unit === 'empty') return null;
    return { title, displayPrice, period: { unit, count: Number(product.subscriptionPeriodNumberIOS ?? 1) } };
  }
  const phase = getBasePlanOffer(product)?.pricingPhasesAndroid?.pricingPhaseList[0];
  const [, count, unitLetter = ''] = ISO_PERIOD.exec(phase?.billingPeriod ?? '') ?? [];
  const unit = ISO_PERIOD_UNITS[unitLetter];
  if (!phase || !unit) return null;
  return {
    title: product.nameAndroid,
    displayPrice: phase.formattedPrice,
    period: { unit, count: Number(count) },
  };
}
