import type { TrackText } from '../../lessons';

export const saving: TrackText<'saving'> = {
  title: 'Saving',
  lessons: {
    cushion: {
      title: 'Your cushion',
      questions: [
        [
          'What is an emergency fund for?',
          'Urgent costs you could not plan',
          'The holiday you take each year',
          'Buying shares when prices fall',
          'It covers shocks, such as a lost job or an urgent repair, so that you need not borrow.',
        ],
        [
          'Your essentials cost 1,500 a month. How much covers three months?',
          '4,500',
          '3,000',
          '6,000',
          'Size a cushion by what you must spend, not by what you earn.',
        ],
        [
          'Where does an emergency fund belong?',
          'An easy-access savings account',
          'A deposit locked for five years',
          'The shares of a strong company',
          'It must be there, at full value, on the day you need it.',
        ],
        [
          'Who most needs a larger cushion?',
          'A freelancer with uneven income',
          'A couple with two secure salaries',
          'Someone with a guaranteed pension',
          'The less certain your income, the longer the gap that you may have to bridge.',
        ],
        [
          'You used half your cushion on an urgent repair. What next?',
          'Build it back up, bit by bit',
          'Borrow to refill it at once',
          'Spend the rest, since it failed',
          'It did its job. Borrowing to refill it would only add interest.',
        ],
      ],
    },
    goals: {
      title: 'Reaching a goal',
      questions: [
        [
          'You want 1,800 in 12 months. How much is that a month?',
          '150',
          '180',
          '120',
          '1,800 over 12 is 150. A date turns a wish into a monthly figure.',
        ],
        [
          'What does “pay yourself first” mean?',
          'Save as soon as you are paid',
          'Buy a treat before any bills',
          'Save what is left at month end',
          'Money moved on payday is not there to be spent by accident.',
        ],
        [
          'You save 100 a month toward 1,200. How much sooner do you arrive at 150 a month?',
          '4 months',
          '2 months',
          '6 months',
          'It takes 8 months in place of 12.',
        ],
        [
          'Which goal can you track?',
          'Save 900 by next June',
          'Save much more than last time',
          'Be careful with money',
          'An amount and a date tell you, on any day, whether you are on pace.',
        ],
        [
          'Your pay rises by 200 a month, and so does your spending. What happens to your saving?',
          'It stays the same',
          'It rises by 200',
          'It rises by 100',
          'Saving is the gap between the two. Spending that grows with pay is called lifestyle creep.',
        ],
      ],
    },
    compounding: {
      title: 'Interest on interest',
      questions: [
        [
          '1,000 earns 5% a year. How much interest is that in the first year?',
          '50',
          '5',
          '500',
          '5% means 5 for every 100.',
        ],
        [
          '1,000 grows 10% a year, and the interest stays in. What is there after two years?',
          '1,210',
          '1,200',
          '1,100',
          'The second year earns 10% of 1,100. Earning on past interest is compounding.',
        ],
        [
          'At 6% a year, compounded, about how long does money take to double?',
          '12 years',
          '17 years',
          '6 years',
          'Divide 72 by the rate for a close estimate: 72 ÷ 6 is 12.',
        ],
        [
          'Two people invest the same sum at the same steady, positive rate. One starts ten years earlier. Who has more at 60?',
          'The earlier one',
          'The later one',
          'They have the same',
          'The extra years earn interest, and then interest on that interest.',
        ],
        [
          'An account pays 2% a year and charges 3 a month. You keep 1,000 in it. How does the year end?',
          'About 16 down',
          'About 20 up',
          'About 17 up',
          'Interest brings about 20 and fees take 36. Always set one against the other.',
        ],
      ],
    },
    inflation: {
      title: 'Rising prices',
      questions: [
        [
          'What is inflation?',
          'A general rise in prices',
          'A rise in one shop’s prices',
          'A tax on savings accounts',
          'When prices rise across the economy, the same money buys less.',
        ],
        [
          'Your savings earn 2% while prices rise 4%. After a year, what can they buy?',
          'Less than today',
          'More than today',
          'Just the same',
          'The balance grew, but prices grew faster. Its real value fell about 2%.',
        ],
        [
          'Inflation falls from 6% to 2%. What are prices doing?',
          'Rising more slowly',
          'Falling by 4%',
          'Going back to where they were',
          'Inflation is the speed of the rise. Prices fall only when it is below zero.',
        ],
        [
          'Your pay rises 3% and prices rise 3%. What can you afford?',
          'About the same',
          'About 3% more',
          'About 6% more',
          'A rise makes you better off only by as much as it beats inflation.',
        ],
        [
          'Something costs 1,000 today. With prices rising 3% a year, about what will it cost in ten years?',
          '1,340',
          '1,030',
          '1,900',
          'Rises compound too. A distant goal should aim at the future price.',
        ],
      ],
    },
  },
};
