import type { games as source } from '../en/games';

export const games: typeof source = {
  title: 'Juegos',
  intro: 'Cinco preguntas por lección, cada una con el porqué de su respuesta.',
  track: (number, title) => `Ruta ${number} · ${title}`,
  best: (score, outOf) => `Mejor: ${score} de ${outOf}`,
  notPlayed: 'Sin jugar',
  question: (number, outOf) => `Pregunta ${number} de ${outOf}`,
  right: 'Correcto',
  wrong: (answer) => `La respuesta es: ${answer}`,
  next: 'Siguiente pregunta',
  finish: 'Ver tu puntuación',
  score: (score, outOf) => `${score} de ${outOf}`,
  perfect: 'Todas correctas.',
  imperfect: 'Se guarda tu mejor puntuación, así que repetir no cuesta nada.',
  review: 'Para repasar',
  again: 'Jugar otra vez',
  backToGames: 'Volver a los juegos',
};
