// Extracts chain names and their categories from name-suggestion-index, which is too large to ship.
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);
const SOURCE = require.resolve('name-suggestion-index/dist/json/nsi.min.json');
const TARGET = new URL(
  '../packages/core/src/merchants/brands.generated.json',
  import.meta.url,
);
const SHORTEST_KEY = 3;
/** A word inside this many other names is an everyday word or a place. */
const COMMON_WORD_USES = 2;

// In order of priority: a supermarket that also sells fuel and medicine is a supermarket.
// Map tags that are missing here, such as parcel lockers and banks, say nothing about a purchase.
const TAGS = [
  [
    'groceries',
    `supermarket greengrocer butcher frozen_food deli dairy cheese seafood health_food
    alcohol wine beverages`,
  ],
  ['dining', 'fast_food restaurant pub bar ice_cream'],
  ['coffee', 'cafe coffee'],
  [
    'transport',
    `fuel charging_station car_repair car_parts tyres car_wash car_sharing parking
    vehicle_inspection bicycle_rental motorcycle_repair`,
  ],
  ['groceries', 'convenience bakery pastry confectionery chocolate tea'],
  [
    'shopping',
    `department_store clothes shoes variety_store electronics doityourself hardware furniture
    houseware sports outdoor books toys jewelry watches gift stationery pet bed bag computer
    garden_centre interior_decoration household_linen baby_goods fashion_accessories craft florist
    second_hand charity bicycle appliance kitchen lighting carpet paint tiles fabric camera hifi
    music musical_instrument video_games games party candles catalogue country_store leather`,
  ],
  [
    'health',
    `pharmacy optician dentist doctors clinic hospital hearing_aids medical_supply laboratory
    physiotherapist fitness_centre nutrition_supplements`,
  ],
  [
    'personal_care',
    'chemist cosmetics perfumery hairdresser beauty massage laundry dry_cleaning',
  ],
  ['travel', 'hotel motel hostel caravan_site travel_agency car_rental'],
  [
    'entertainment',
    `cinema theme_park bowling_alley amusement_arcade trampoline_park escape_game
    miniature_golf karaoke_box indoor_play casino bookmaker lottery`,
  ],
  ['utilities', 'telecommunication energy_supplier water_utility'],
  ['insurance', 'insurance'],
  ['education', 'language_school prep_school music_school driving_school'],
  ['childcare', 'childcare kindergarten'],
  ['debt', 'money_lender'],
];
const OPERATORS = /^operators\/office\/(energy_supplier|water_utility)$/;

const COUNTRIES = [
  ...Object.entries(require('../packages/core/src/money/regions.json')),
  // The index's own codes for mainland France, Europe and the world.
  ['EUR', 'fx 150'],
  ['ANY', '001'],
];

function inverted(lists) {
  return new Map(
    lists.flatMap(([name, list]) =>
      list.split(/[\s,]+/).map((member) => [member, name]),
    ),
  );
}

// Must agree with `wordsOf` in core/merchants; a test there looks up accented and punctuated names.
function words(name) {
  const plain = name.normalize('NFKD').toLowerCase().replaceAll('ß', 'ss');
  const found = plain
    .replace(/[\u0300-\u036f'’`]/g, '')
    .match(/[\p{L}\p{M}\d]+/gu);
  return (found ?? []).filter((word) => word !== 'and');
}

function countWordUses(index) {
  const names = new Set(
    Object.values(index).flatMap(({ items }) =>
      items.map((item) => item.displayName),
    ),
  );
  const uses = new Map();
  for (const name of names) {
    // A chain's own variants all start with its name, so first words count for less.
    for (const [place, word] of words(name).entries()) {
      uses.set(word, (uses.get(word) ?? 0) + (place === 0 ? 0.3 : 1));
    }
  }
  return uses;
}

function collectBrands(index) {
  const currencyOf = inverted(COUNTRIES);
  const brands = new Map();
  for (const [tag, category] of inverted(TAGS)) {
    const items = Object.entries(index)
      .filter(([path]) => path.startsWith('brands/') || OPERATORS.test(path))
      .filter(([path]) => path.endsWith(`/${tag}`))
      .flatMap(([, group]) => group.items);
    for (const { tags, locationSet, displayName } of items) {
      const currencies = locationSet.include
        .map((place) => currencyOf.get(String(place).split('-')[0]))
        .filter(Boolean);
      const names = [tags.brand, tags.name, tags['brand:en'], tags.operator];
      const [name = displayName] = names.filter(Boolean);
      for (const spelling of names.filter(Boolean)) {
        const parts = words(spelling).filter(
          (word, at) => at || word !== 'the',
        );
        const key = parts.join('');
        if (key.length < SHORTEST_KEY || !/\p{L}/u.test(key)) continue;
        const meanings = brands.get(key) ?? new Map();
        const meaning = meanings.get(category) ?? { name, parts, homes: [] };
        meaning.homes.push(...currencies);
        brands.set(key, meanings.set(category, meaning));
      }
    }
  }
  return brands;
}

const { nsi } = JSON.parse(readFileSync(SOURCE, 'utf8'));
const uses = countWordUses(nsi);
const banks = new Set(
  nsi['brands/amenity/bank'].items.map(({ tags }) =>
    words(tags.brand).join(''),
  ),
);
const lines = [...collectBrands(nsi)]
  .sort(([a], [b]) => (a < b ? -1 : 1))
  .flatMap(([key, meanings]) =>
    [...meanings].map(([category, { name, parts, homes }]) => {
      // A payment to an insurer that is also a bank may be a mortgage or savings.
      const common =
        (parts.length === 1 && uses.get(key) >= COMMON_WORD_USES) ||
        (category === 'insurance' && banks.has(key));
      const where = [...new Set(homes)].join(' ');
      return [key, category, where, common ? 'common' : '', name].join('\t');
    }),
  );
// One sorted string is searched in place, so loading it builds nothing.
writeFileSync(TARGET, JSON.stringify({ lines: `${lines.join('\n')}\n` }));
