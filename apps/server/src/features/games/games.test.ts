import { afterAll, beforeAll, expect, test } from 'vitest';
import { startStandIn } from '../../testing';

let standIn;
beforeAll(async () => {
  standIn = await startStandIn({ now: '2027-01-06T09:00:00Z' });
});
afterAll(() => standIn.close());

const quizOf = (member, id) =>
  member.call('GET /games/:id', { params: { id } });

async function play(member, id, right) {
  const { questions } = await quizOf(member, id);
  const answers = questions.map(({ answer }, index) =>
    index < right ? answer : (answer + 1) % 3,
  );
  return member.call('POST /games/:id/answers', {
    params: { id },
    body: { answers },
  });
}

test.each(['en', 'es'])(
  'in %s, 80 different questions have answers in every position',
  async (language) => {
    const member = await standIn.signUp({ language });
    await member.call('POST /billing/trial');
    const { tracks } = await member.call('GET /games');
    expect(tracks.map(({ lessons }) => lessons.length)).toEqual([4, 4, 4, 4]);
    const ids = tracks.flatMap(({ lessons }) => lessons.map(({ id }) => id));
    const quizzes = await Promise.all(ids.map((id) => quizOf(member, id)));
    const questions = quizzes.flatMap((quiz) => quiz.questions);
    expect(new Set(questions.map(({ prompt }) => prompt)).size).toBe(80);
    for (const { choices } of questions) expect(new Set(choices).size).toBe(3);
    for (const position of [0, 1, 2]) {
      expect(
        questions.filter(({ answer }) => answer === position).length,
      ).toBeGreaterThan(18);
    }
    for (const quiz of quizzes) {
      expect(
        new Set(quiz.questions.map(({ answer }) => answer)).size,
      ).toBeGreaterThan(1);
    }
  },
);

test('the marked answer is the right one', async () => {
  const { questions } = await quizOf(await standIn.signUp(), 'prices');
  expect(questions.map(({ choices, answer }) => choices[answer])).toEqual([
    'The 1 kg bag',
    '25%',
    '96',
    'Paying for delivery',
    'The 120 pair',
  ]);
});

test('the best score is kept', async () => {
  const member = await standIn.signUp();
  const scores = [];
  for (const right of [3, 1, 5])
    scores.push((await play(member, 'timing', right)).bestScore);
  expect(scores).toEqual([3, 3, 5]);
});

test('later tracks need premium, and their progress waits out a lapse', async () => {
  const member = await standIn.signUp();
  const played = async () =>
    (await member.sync()).gameProgress.map(({ id }) => id);
  await expect(quizOf(member, 'cushion')).rejects.toMatchObject({
    status: 403,
  });
  await member.call('POST /billing/trial');
  await play(member, 'cushion', 4);
  await play(member, 'timing', 4);

  standIn.setNow('2027-01-20T09:00:00Z');
  expect(await played()).toEqual(['timing']);
  const input = {
    params: { id: 'cushion' },
    body: { answers: [0, 0, 0, 0, 0] },
  };
  await expect(
    member.call('POST /games/:id/answers', input),
  ).rejects.toMatchObject({ status: 403 });
  expect((await member.call('GET /export.json')).gameProgress).toHaveLength(2);
  await member.call('POST /billing/purchase');
  expect(await played()).toEqual(['cushion', 'timing']);
});
