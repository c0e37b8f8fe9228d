import type { TrackText } from '../../lessons';

export const borrowing: TrackText<'borrowing'> = {
  title: 'Borrowing',
  lessons: {
    cost: {
      title: 'What borrowing costs',
      questions: [
        [
          'You borrow 1,000 and repay 95 a month for 12 months. What did borrowing cost?',
          '140',
          '95',
          '1,140',
          'You repay 1,140 in all. The cost is what you pay above what you borrowed.',
        ],
        [
          'Two loans have the same amount and length. What compares them best?',
          'The yearly rate, fees included',
          'The size of the first payment',
          'How quickly they are approved',
          'A low headline rate can hide fees. The all-in yearly rate counts both.',
        ],
        [
          'A debt grows 2% a month. What is that over a year?',
          'About 27%',
          'About 2%',
          'About 12%',
          'Twelve months of 2% make 24%, and compounding takes it to nearly 27%.',
        ],
        [
          'A lender charges 15 to lend 100 for two weeks. About what yearly rate is that, before compounding?',
          '390%',
          '15%',
          '30%',
          'A year has 26 such periods, and 26 × 15% is 390%.',
        ],
        [
          'A phone costs 600 now, or 30 a month for 24 months. What does paying monthly add?',
          '120',
          'Nothing',
          '60',
          '24 payments of 30 make 720. Multiply out any monthly price.',
        ],
      ],
    },
    cards: {
      title: 'Credit cards',
      questions: [
        [
          'How do you usually avoid interest on card purchases?',
          'Pay the whole statement on time',
          'Pay the minimum on time',
          'Stay under your credit limit',
          'Most cards charge no interest on purchases if each statement is paid in full by its date.',
        ],
        [
          'You owe 1,000 at 2% a month and pay 25. How much does the debt fall?',
          '5',
          '25',
          '20',
          'Interest takes 20 of the 25. That is why minimum payments last for years.',
        ],
        [
          'What is a credit limit?',
          'The most you may borrow',
          'What you can afford to spend',
          'Money that belongs to you',
          'It is the lender’s ceiling. What you can afford depends on your own income and costs.',
        ],
        [
          'How does taking cash on a credit card usually compare with a purchase?',
          'It costs more',
          'It costs less',
          'It costs the same',
          'Cash advances tend to carry a fee, and interest from the first day.',
        ],
        [
          'Your card gives 1% back, and you carry a balance at 20% a year. Which weighs more on a purchase left unpaid for a year?',
          'The interest',
          'The reward',
          'They cancel out',
          'On 100 you get 1 back and pay about 20. Rewards pay only when you clear the card.',
        ],
      ],
    },
    loans: {
      title: 'Choosing a loan',
      questions: [
        [
          'You stretch a loan from three years to five, at the same rate. What happens?',
          'Lower payments, more interest',
          'Lower payments, less interest',
          'Higher payments, less interest',
          'You owe the money for longer, so interest has longer to build.',
        ],
        [
          'What can happen with a variable rate?',
          'Your payments can rise or fall',
          'Your payments can only fall',
          'The amount you borrowed changes',
          'It follows market rates. Check that you could still pay if they rose.',
        ],
        [
          'A loan is secured on your car. What does that mean?',
          'You could lose it if you do not pay',
          'The lender insures it for you',
          'The rate can never be changed',
          'The lender may take the security. That is why such loans tend to cost less.',
        ],
        [
          'You guarantee a friend’s loan, and they stop paying. Who can be made to pay?',
          'You, as well as your friend',
          'Only your friend',
          'Nobody',
          'Guarantee only what you could afford to repay yourself.',
        ],
        [
          'On a long fixed-rate loan with equal payments, when is most of the interest paid?',
          'In the early years',
          'In the last years',
          'Evenly throughout',
          'Interest is charged on what you still owe, which is highest at the start.',
        ],
      ],
    },
    payingDown: {
      title: 'Paying it down',
      questions: [
        [
          'After every minimum is paid, where does spare money save the most interest?',
          'The debt with the highest rate',
          'The debt with the smallest balance',
          'An equal share to every debt',
          'Each amount repaid saves that debt’s rate, so the highest rate saves most.',
        ],
        [
          'Why do some people clear their smallest debt first?',
          'An early win keeps them going',
          'It always costs the least',
          'Lenders require that order',
          'It can cost more interest, but a plan only works if you stay with it.',
        ],
        [
          'Beyond your cushion, you have 1,000 earning 2% and owe 1,000 at 20%. About what does repaying gain in a year?',
          '180',
          '20',
          '220',
          'You avoid about 200 of interest and give up about 20.',
        ],
        [
          'You can see that you will miss a payment. What is the best first step?',
          'Talk to the lender before it is due',
          'Wait until they get in touch with you',
          'Cover it with a short, costly loan',
          'Lenders have more options before a payment is missed. Free debt advice can help too.',
        ],
        [
          'You merge three debts into one new loan. What happens to the amount you owe?',
          'It stays, plus any fees',
          'It falls by a third',
          'Part of it is forgiven',
          'Merging moves debt. It helps only if the total cost is lower and you do not borrow again.',
        ],
      ],
    },
  },
};
