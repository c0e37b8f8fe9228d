import type { TrackText } from '../../lessons';

export const everyday: TrackText<'everyday'> = {
  title: 'Everyday money',
  lessons: {
    whereItGoes: {
      title: 'Where it goes',
      questions: [
        [
          'Which of these is a fixed cost?',
          'Rent',
          'Eating out',
          'Clothes',
          'A fixed cost is about the same each month and is hard to change quickly.',
        ],
        [
          'You move 200 from your everyday account to your savings. How much did you spend?',
          'Nothing',
          '200',
          '100',
          'The money is still yours. A transfer only changes where it sits.',
        ],
        [
          'You buy 80 of groceries on a credit card, then pay the card 80. What is your spending?',
          '80',
          '160',
          '0',
          'The purchase is the spending. Counting the card payment too would count it twice.',
        ],
        [
          'You take home 2,000 and spend 1,700. What share do you keep?',
          '15%',
          '30%',
          '3%',
          'You keep 300, and 300 out of 2,000 is 15%.',
        ],
        [
          'What best shows what you usually spend?',
          'The average of a few months',
          'Your cheapest recent month',
          'Last week, multiplied by four',
          'Any one week or month can be odd. An average evens out the highs and lows.',
        ],
      ],
    },
    timing: {
      title: 'Bills and paydays',
      questions: [
        [
          'You have 900. Rent of 700 leaves before your next pay. What is free to spend?',
          '200',
          '900',
          '700',
          'A balance includes money that is already promised. Take off the bills still due.',
        ],
        [
          'A bill of 600 comes once a year. How much a month gets you ready for it?',
          '50',
          '60',
          '30',
          '600 over 12 months is 50. Set aside like that, a yearly bill is no surprise.',
        ],
        [
          'You are paid every two weeks. How many paydays are in a typical year?',
          '26',
          '24',
          '28',
          '52 weeks make 26 fortnights, so two months bring a third payday.',
        ],
        [
          'Rent left on the 1st, and by the 5th you have spent half your usual month. What does that tell you?',
          'Little so far',
          'You will spend triple this month',
          'You must stop spending today',
          'Big bills make spending lumpy. Compare with the same days of other months.',
        ],
        [
          'A card payment shows as pending. What does that mean?',
          'It is held, and may still change',
          'It failed, and costs you nothing',
          'It will be charged twice',
          'The money is reserved until the payment settles. A tip can change the final amount.',
        ],
      ],
    },
    smallLeaks: {
      title: 'Small leaks',
      questions: [
        [
          'A subscription costs 12 a month. What does it cost in a year?',
          '144',
          '120',
          '96',
          '12 times 12 is 144. The yearly figure is the one to weigh against its use.',
        ],
        [
          'You spend 4 on coffee, five days a week, for 50 weeks. What is the total?',
          '1,000',
          '200',
          '500',
          '4 × 5 × 50 is 1,000. That may be worth it to you, but now you are choosing it.',
        ],
        [
          'A free trial asks for your card. What usually happens if you do nothing?',
          'It starts charging you',
          'It ends by itself',
          'It stays free with adverts',
          'Most such trials renew unless you cancel. Note the date when you sign up.',
        ],
        [
          'Which saves most in a year?',
          'Cutting a bill by 20 a month',
          'Skipping one purchase of 150',
          'Spending 3 less each week',
          'The bill saves 240, against 150 and 156, and it takes only one decision.',
        ],
        [
          'A gym costs 40 a month, or 8 a visit. You go three times a month. Which is cheaper?',
          'Paying by the visit',
          'The monthly plan',
          'They cost the same',
          'Three visits cost 24. The plan only wins above five visits a month.',
        ],
      ],
    },
    prices: {
      title: 'Reading a price',
      questions: [
        [
          'Rice is 2 for 500 g, or 3 for 1 kg. Which costs less for its weight?',
          'The 1 kg bag',
          'The 500 g bag',
          'They cost the same',
          'The small bag works out at 4 a kilo. Unit prices make sizes comparable.',
        ],
        [
          '“Buy one, get the second half price.” What is the discount on the two?',
          '25%',
          '50%',
          '33%',
          'You pay for one and a half and get two, which is a quarter off.',
        ],
        [
          'A price of 100 rises 20%, then falls 20%. What is it now?',
          '96',
          '100',
          '104',
          'The fall is 20% of 120, which is 24. Percentages depend on where they start.',
        ],
        [
          'Delivery costs 5, or is free if you add 15 of things you do not need. Which costs less?',
          'Paying for delivery',
          'Adding the things',
          'They cost the same',
          'Spending 15 to avoid 5 leaves you 10 worse off.',
        ],
        [
          'Boots at 120 last four years. Boots at 50 last one. Which are cheaper over time?',
          'The 120 pair',
          'The 50 pair',
          'They cost the same',
          'They cost 30 a year against 50, if you can pay up front and they do last.',
        ],
      ],
    },
  },
};
