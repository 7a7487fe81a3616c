import { getSubscriptionPlan } from './storePlan';

const APPLE_PRODUCT = {
  platform: 'ios',
  displayNameIOS: 'Fernlark',
  displayPrice: '£19.99',
  subscriptionPeriodNumberIOS: '1',
  subscriptionPeriodUnitIOS: 'year',
};
const TRIAL_PHASE = { billingPeriod: 'P1W', formattedPrice: 'Free' };

function buildGoogleProduct(...phaseLists: object[][]) {
  const subscriptionOffers = phaseLists.map((pricingPhaseList) => ({
    pricingPhasesAndroid: { pricingPhaseList },
  }));
  return { platform: 'android', nameAndroid: 'Fernlark', subscriptionOffers };
}

const EXPECTED_PLAN = { title: 'Fernlark', displayPrice: '£19.99', period: { unit: 'year', count: 1 } };

test('reads an App Store plan', () => {
  expect(getSubscriptionPlan(APPLE_PRODUCT)).toEqual(EXPECTED_PLAN);
});

test.each([undefined, 'empty'])('an App Store product with the period unit %s has no plan', (unit) => {
  expect(getSubscriptionPlan({ ...APPLE_PRODUCT, subscriptionPeriodUnitIOS: unit })).toBeNull();
});

test('reads the Play base plan, not the trial that precedes it', () => {
  const phase = { billingPeriod: 'P1Y', formattedPrice: '£19.99' };
  expect(getSubscriptionPlan(buildGoogleProduct([TRIAL_PHASE, phase], [phase]))).toEqual(EXPECTED_PLAN);
});

test.each([
  ['P3D', 'day', 3],
  ['P4W', 'week', 4],
  ['P6M', 'month', 6],
])('reads the Play period %s', (billingPeriod, unit, count) => {
  expect(getSubscriptionPlan(buildGoogleProduct([{ billingPeriod }])).period).toEqual({ unit, count });
});

test('a Play product without offers has no plan', () => {
  expect(getSubscriptionPlan(buildGoogleProduct())).toBeNull();
});
