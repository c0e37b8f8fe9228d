export const compass = {
  title: 'Spending compass',
  daysLeft: (month: string, days: number) =>
    `${month} · ${['last day', '1 day left'][days] ?? `${days} days left`}`,
  openHint: 'Opens the reasons and the outlook',
  states: {
    on_track: 'On track',
    drifting: 'Drifting',
    off_course: 'Off course',
  },
  calm: 'Likely to settle',
  early: 'Early estimate',
  about: 'About',
  ratio: (ratio: string) => `${ratio}× your usual pace`,
  leftOut: (account: string) =>
    `Leaves out ${account} until it has a full month`,
  spokenRatio: (ratio: string) => `${ratio} times your usual pace`,
  ofDays: (days: number) => `of ${days} days`,
  freshness: {
    current: 'Up to date',
    asOf: (day: string) => `As of ${day}`,
    since: (day: string, amount: string) =>
      `Estimated since ${day}: +${amount}`,
    newMonth: (day: string, month: string, amount: string) =>
      `Data to ${day}. Estimated for ${month} so far: ${amount}`,
    stale: (day: string, account?: string) =>
      `As of ${day}. Update ${account ?? 'your data'}`,
    addHistory: 'Earlier statements start it at once',
  },
  spentBy: (day: string) => `Spent by ${day}`,
  spent: 'Spent',
  expected: 'Usual pace',
  monthEnd: 'Month end',
  clearsOn: (day: string) =>
    `At your usual pace, the dial returns to on track on ${day}.`,
  empty: {
    title: 'No compass yet',
    body: 'Link an account, and the compass compares this month with your usual one.',
  },
  chart: {
    title: 'The month, day by day',
    likely: 'Likely',
    range: 'Likely range',
    usual: 'Past months',
    bills: 'Bills',
    billPaid: 'Bill paid',
    billsPaid: (count: number) => `${count} bills paid`,
    billsDue: (count: number) => `${count} bills due`,
    billDue: 'Bill due',
    between: (low: string, high: string) => `${low} to ${high}`,
    hint: 'Drag to read any day.',
  },
  why: {
    title: 'What moves the dial',
    timing: 'Bill timing',
    paidEarly: (name: string) => `Already paid, mostly ${name}`,
    dueLater: (name: string) => `Still to come, mostly ${name}`,
    billChanges: 'Bill changes',
    mostly: (name: string) => `Mostly ${name}`,
    purchase: 'One large purchase',
    rest: 'Everything else',
    above: 'Above your usual pace',
    below: 'Below your usual pace',
  },
  evidence: {
    spent:
      'What the compass counts: pending payments too, but no transfers, refunds or anything set aside.',
    usualPace: (months: number, average: string, share: string, pace: string) =>
      `${months > 0 ? `Divided by ${months}, these` : 'Spread over a month, these'} give your usual month of ${average}. With ${share} of this one gone, the usual pace is ${pace}.`,
    monthEnd: (spent: string, bills: string, everyday: string, end: string) =>
      `These make ${spent} so far. With ${bills} of bills still due and ${everyday} of everyday spending to come, the month ends near ${end}.`,
    everyday: (months: number, day: string, amount: string) =>
      `What you spent in the rest of ${months > 1 ? `each of the last ${months} months` : 'the month before'}, bills aside. The ${amount} expected after ${day} is the middle of such stretches over the past year, so one large purchase doesn’t move it.`,
    category: (spent: string, usual: string, gap: string) =>
      `These make ${spent}. By now you usually spend ${usual}, so the difference is ${gap}.`,
    nothingYet: (usual: string) =>
      `Nothing yet this month. These are from the months that make your usual, and at their pace you would have spent ${usual} by now.`,
    purchase: 'Large enough to count on its own, in full.',
    timing: (gap: string) =>
      `The dial spreads bills evenly over the month, but they leave on their own days. So far that makes a difference of ${gap}, which is gone by the month’s end. A bill still due shows its last payment.`,
    billChanges: (gap: string) =>
      `These bills are new, have ended or differ from their usual amount. For the part of the month that has gone, that makes ${gap}.`,
    cut: (days: number, usual: string) =>
      `These are from the months that make your usual. At their pace you would spend ${usual} in ${days === 1 ? 'the last day' : `the ${days} days left`}.`,
    month: (spent: string, usual: string, state: string) =>
      `These make ${spent}, against a usual month of ${usual} at the time: ${state}.`,
  },
  cash: {
    title: 'Until payday',
    cashFlow: 'Cash flow',
    lowest: (account: string, day: string, payday: string) =>
      `The lowest that ${account} should get, on ${day}, before pay on ${payday}.`,
    usualLow: (low: string) => `Your recent months went down to ${low}.`,
    method:
      'Its last balance, less bills, regular transfers and usual spending.',
  },
  outlook: {
    title: (day: string) => `Still to come after ${day}`,
    range: (end: string, low: string, high: string) =>
      `That ends the month near ${end}, likely between ${low} and ${high}.`,
    varies: 'varies',
    usual: (amount: string) => `Your usual month is ${amount}.`,
    billsDue: 'Bills still due',
    lastPayments: 'The latest payment of each bill that is still due.',
    everyday: 'Everyday spending to come',
    everydayNote: 'From what you usually spend on these days',
    accuracy: (percent: string, months: number) =>
      `For you, the outlook on the 15th is usually within ${percent}, over the last ${months} months.`,
    noAccuracy:
      'After three finished months, this shows how close it has come.',
  },
  wayBack: {
    title: 'A way back',
    on_track: (perDay: string, days: number) =>
      `Keep to ${perDay} a day ${days === 1 ? 'tomorrow' : `for the ${days} days left`}, bills aside, and the month ends on track.`,
    drifting: (perDay: string, days: number) =>
      `On track is out of reach this month. Keep to ${perDay} a day ${days === 1 ? 'tomorrow' : `for the ${days} days left`}, bills aside, and it ends only a little over.`,
    next_month:
      'This month will end above usual, and one month is not a habit.',
    perDay: 'Room each day',
    usualPerDay: 'Your usual day',
    cut: (category: string, percent: string) => `${category}: ${percent} less`,
    cutNote: (amount: string, usual: string) =>
      `${amount} off the ${usual} you would usually still spend`,
    landing: (amount: string) => `That would end the month near ${amount}.`,
    backOn: (amount: string, day: string) =>
      `That would end the month near ${amount}, back on track from ${day}.`,
  },
  sum: {
    title: 'How the dial is worked out',
    expected: 'Usual month × share of the month gone',
    ratio: 'Spent ÷ usual pace',
    bands: (onTrack: string, drifting: string) =>
      `Up to ${onTrack} is on track, up to ${drifting} is drifting, and more is off course.`,
    averaged: 'Your usual month is the average of',
    dailyMean:
      'There is no full month yet, so your usual month is your daily average times the days in this month.',
    oneOff: (amount: string, name: string) =>
      `Lifted by one payment of ${amount} to ${name}`,
  },
  calendar: {
    title: 'Each day',
  },
  monthEnds: {
    title: 'How months ended',
    ended: 'Month total',
    forecast: 'Outlook on the 15th',
    said: (amount: string) => `Outlook on the 15th: ${amount}`,
  },
  counted: {
    title: 'What is counted',
    through: (day: string) => `Counted through ${day}`,
    holdingBack: (day: string) =>
      `Ends ${day}, so the compass stops there. Update it, or mark it closed`,
    omitted: 'Left out of both sides until it has a full month',
    pending: 'Pending, counted',
    transfers: 'Transfers, not counted',
    excluded: 'Excluded by you',
    refunds: 'Refunds, not subtracted',
    otherCurrency: (currency: string) => `Spent in ${currency}, left out`,
    rows: (count: number) =>
      count === 1 ? '1 transaction' : `${count} transactions`,
  },
};
