import type { TrackText } from '../../lessons';

export const future: TrackText<'future'> = {
  title: 'Growing and protecting',
  lessons: {
    risk: {
      title: 'Risk and return',
      questions: [
        [
          'What usually comes with a higher expected return?',
          'A higher chance of loss',
          'A stronger guarantee',
          'Quicker access to the money',
          'Extra return is the reward for bearing risk, and it is never certain.',
        ],
        [
          'Which is usually less risky?',
          'A fund of hundreds of companies',
          'The shares of one famous company',
          'The shares of your own employer',
          'When your money is spread out, one failure costs little. The whole market can still fall.',
        ],
        [
          'An investment falls 50%. What rise brings it back?',
          '100%',
          '50%',
          '75%',
          '100 falls to 50, and 50 must double to reach 100 again.',
        ],
        [
          'You need a sum in full in six months. Where does it fit best?',
          'A savings account',
          'A global share fund',
          'A cryptocurrency',
          'Markets can fall and stay down for years. Money needed soon cannot wait for them.',
        ],
        [
          'A fund was last year’s best. What does that say about next year?',
          'Very little',
          'It will be among the best',
          'It cannot lose money',
          'One good year is often luck, and leaders change. Costs and spread tell you more.',
        ],
      ],
    },
    fees: {
      title: 'Fees and time',
      questions: [
        [
          'A fund charges 1.5% a year. What is that on 10,000?',
          '150',
          '15',
          '1,500',
          'It is taken every year, whether the fund rises or falls.',
        ],
        [
          'Over 30 years, about how much of your final pot does a 1% yearly fee take from a lump sum?',
          'A quarter',
          'A hundredth',
          'A twentieth',
          'Keeping 99% thirty times over leaves about 74%. Fees compound too.',
        ],
        [
          'What does an index fund try to do?',
          'Match a market',
          'Beat a market every year',
          'Guarantee what you put in',
          'It holds what the index holds, which usually keeps its costs low.',
        ],
        [
          'You invest 100 every month. In a month when prices are lower, what does it buy?',
          'More units',
          'Fewer units',
          'The same units',
          'The same sum buys more at a lower price. That builds a habit, but guarantees no profit.',
        ],
        [
          'Your employer adds 50 for every 100 that you save for retirement. What does saving 200 put in?',
          '300',
          '250',
          '200',
          'Your 200 brings another 100. Where a match is offered, it is part of your pay.',
        ],
      ],
    },
    insurance: {
      title: 'Insurance',
      questions: [
        [
          'Which losses is insurance best for?',
          'Rare ones that you could not afford',
          'Small ones that happen quite often',
          'Ones that have already happened',
          'On average it costs more than it pays out, so use it for what would sink you.',
        ],
        [
          'Your policy has a deductible, or excess, of 300. A covered repair costs 1,000. What does the insurer pay?',
          '700',
          '1,000',
          '300',
          'You pay the first 300 of the claim, and the insurer pays the rest.',
        ],
        [
          'You choose a higher deductible. What usually happens to the price of the policy?',
          'It falls',
          'It rises',
          'It stays the same',
          'You carry more of each loss, so choose only what your cushion could cover.',
        ],
        [
          'Who most needs life insurance?',
          'A parent whose children rely on their pay',
          'A student with no debts or dependants',
          'A retired person whom nobody relies on',
          'It replaces income for the people who depend on it.',
        ],
        [
          'What is an exclusion?',
          'Something the policy does not cover',
          'A discount for loyal customers',
          'The most that a policy pays out',
          'A cheaper policy may simply exclude more. Compare the cover as well as the price.',
        ],
      ],
    },
    scams: {
      title: 'Spotting scams',
      questions: [
        [
          'A caller from “your bank” says to move your money to a safe account. What do you do?',
          'Hang up and call the number on your card',
          'Move a small amount first, as a test',
          'Go ahead if the caller ID matches',
          'Banks do not ask this, and caller ID can be faked.',
        ],
        [
          'An investment promises 5% a month with no risk. What is it most likely to be?',
          'A fraud',
          'A government bond',
          'A good savings account',
          'That is about 80% a year. High returns with no risk do not exist.',
        ],
        [
          'Someone phones and asks for the code that your bank just texted you. When should you give it?',
          'Never',
          'When they know your address',
          'When they say it is urgent',
          'The code approves a sign-in or a payment. Whoever asks for it is making one.',
        ],
        [
          'A relative texts from a new number and needs money today. What comes first?',
          'Call them on their old number',
          'Send half, to be on the safe side',
          'Ask by text whether it is really them',
          'Check through a route that you already trust. Hurry is the scammer’s main tool.',
        ],
        [
          'You see a small card charge that you did not make. What do you do?',
          'Tell your bank straight away',
          'Wait to see if it happens again',
          'Ignore it, since it is small',
          'Thieves test a card with a small charge. Quick reports limit the loss.',
        ],
      ],
    },
  },
};
