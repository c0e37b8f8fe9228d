export const compass = {
  title: 'Spending compass',
  caption: (month: string) => `${month} compass`,
  openHint: 'Opens the reasons and the outlook',
  states: {
    on_track: 'On track',
    drifting: 'Drifting',
    off_course: 'Off course',
  },
  unrated: {
    learning: 'Learning your patterns',
    missingDays: 'Waiting for data',
    noUsual: 'No usual spending to compare yet',
  },
  calm: 'Likely to settle',
  early: 'Early estimate',
  ofUsualPace: 'your usual pace',
  spokenRatio: (ratio: string) => `${ratio} times your usual pace`,
  ofDays: (days: number) => `of ${days} days`,
  asOf: (day: string) => `As of ${day}`,
  stale: (day: string) => `As of ${day}. Update your data`,
  update: 'Update your data',
  addHistory: 'Add earlier statements',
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
    billPaid: 'Bill paid',
    billsPaid: (count: number) => `${count} bills paid`,
    billsDue: (count: number) => `${count} bills due`,
    billDue: 'Bill due',
    between: (low: string, high: string) => `${low} to ${high}`,
    hint: 'Drag to read any day.',
  },
  why: {
    title: 'What moves the dial',
    lead: 'Each line is the difference from your usual pace.',
    timing: 'Bill timing',
    paidEarly: (name: string) => `Already paid, mostly ${name}`,
    dueLater: (name: string) => `Still to come, mostly ${name}`,
    billChanges: 'Bill changes',
    mostly: (name: string) => `Mostly ${name}`,
    purchase: 'One large purchase',
    rest: 'Everything else',
    above: 'Above your usual pace',
    below: 'Below your usual pace',
    usualNote: (amount: string) =>
      `${amount} against your usual pace. Nothing yet this month, so these are from the months that make your usual.`,
    note: (amount: string) => `${amount} against your usual pace.`,
  },
  outlook: {
    title: 'Where the month is heading',
    range: (low: string, high: string) => `Likely between ${low} and ${high}.`,
    usual: (amount: string) => `Your usual month is ${amount}.`,
    spent: 'Spent so far',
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
    drifting: (perDay: string) =>
      `On track is out of reach this month. Keep to ${perDay} a day, bills aside, and it ends drifting rather than off course.`,
    holding: (day: string) =>
      `On track is out of reach this month, but usual days from here end it drifting rather than off course. The dial starts afresh on ${day}.`,
    next_month: (day: string) =>
      `This month will end above usual, and one month is not a habit. The dial starts afresh on ${day}.`,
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
