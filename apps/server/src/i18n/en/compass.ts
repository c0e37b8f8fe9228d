export const compass = {
  noData: 'Your accounts do not cover that day.',
  learning: (days: number): string =>
    days === 1
      ? 'One more day of history and your compass is ready.'
      : `${days} more days of history and your compass is ready.`,
  missingDays:
    'Some days of this month are missing. Add them to see your pace.',
  noUsual: 'The compass starts once there is a month of spending behind it.',
  onPace: 'Right around your usual pace.',
  belowPace: (amount: string): string => `${amount} below your usual pace.`,
  inflated: (amount: string, name: string, month: string): string =>
    `On track, even without the ${amount} paid to ${name} in ${month} that lifts your average.`,
  onlyInflated: (amount: string, name: string, month: string): string =>
    `On track, but only because ${amount} paid to ${name} in ${month} lifts your average.`,
  billDue: (amount: string, name: string): string =>
    `On track so far, but ${amount} to ${name} is still due.`,
  spendsMoreLater: (forecast: string): string =>
    `On track so far, but more usually goes out from here. Heading for about ${forecast}.`,
  billEarly: (name: string): string => `${name} has already gone out.`,
  nearUsual: (usual: string): string =>
    `Likely to finish near your usual ${usual}.`,
  belowUsual: (forecast: string): string =>
    `Likely to finish under your usual, near ${forecast}.`,
  spendsLessLater: 'Ahead of pace, but you usually spend less from here.',
  categoryAbove: (category: string, amount: string): string =>
    `Spending on ${category} is ${amount} above usual.`,
  peopleAbove: (amount: string): string =>
    `Payments to people are ${amount} above usual.`,
  cashAbove: (amount: string): string =>
    `Cash withdrawals are ${amount} above usual.`,
  uncategorisedAbove: (amount: string): string =>
    `Uncategorised spending is ${amount} above usual.`,
  purchase: (amount: string, name: string): string =>
    `${amount} paid to ${name} put you above usual.`,
  billsAbove: (amount: string, name: string): string =>
    `Bills are ${amount} above usual, led by ${name}.`,
  roughUsual: 'Until a full month is in, monthly bills make this read high.',
  aboveOverall: 'Spending is running above usual.',
  comesTo: (total: string): string => `The month comes to ${total}.`,
  headingFor: (forecast: string): string => `Heading for about ${forecast}.`,
};
