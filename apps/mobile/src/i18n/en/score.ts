export const score = {
  title: 'Habit score',
  outOf: (top: string) => `of ${top}`,
  meanIs: (mean: string) => `30-day average: ${mean}`,
  parts: 'How it adds up',
  partsNote: 'Worked out every day, and kept between 0 and 1,000.',
  base: 'Starting score',
  baseHint: 'The same for everyone',
  streakDays: (days: number) =>
    days === 1 ? '1 streak day' : `${days} streak days`,
  streakHint: (points: number, most: number) =>
    `${points} points each, for up to ${most} days`,
  compass: {
    on_track: 'Compass on track',
    drifting: 'Compass drifting',
    off_course: 'Compass off course',
    none: 'No recent compass reading',
  },
  compassHint: 'On track adds 100, off course takes 100',
  goalsOnPace: (goals: number) =>
    goals === 1 ? '1 goal on pace' : `${goals} goals on pace`,
  goalHint: (points: number) => `${points} points each`,
  history: 'Over time',
  noHistory: 'Your chart starts tomorrow, with a second day to compare.',
  daily: 'Daily score',
  mean: '30-day average',
  point: (day: string, value: number, mean: number) =>
    `${day}: ${value}, average ${mean}`,
};
