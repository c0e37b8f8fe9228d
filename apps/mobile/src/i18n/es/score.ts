import type { score as source } from '../en/score';

export const score: typeof source = {
  title: 'Puntuación de hábitos',
  outOf: (top) => `de ${top}`,
  meanIs: (mean) => `Media de 30 días: ${mean}`,
  parts: 'Cómo se suma',
  partsNote: 'Se calcula cada día y se mantiene entre 0 y 1000.',
  base: 'Puntuación inicial',
  baseHint: 'Igual para todos',
  streakDays: (days) =>
    days === 1 ? '1 día de racha' : `${days} días de racha`,
  streakHint: (points, most) => `${points} puntos por día, hasta ${most} días`,
  compass: {
    on_track: 'Brújula: en rumbo',
    drifting: 'Brújula: desviándote',
    off_course: 'Brújula: fuera de rumbo',
    none: 'Brújula sin lectura reciente',
  },
  compassHint: 'En rumbo suma 100; fuera de rumbo resta 100',
  goalsOnPace: (goals) =>
    goals === 1 ? '1 meta a buen ritmo' : `${goals} metas a buen ritmo`,
  goalHint: (points) => `${points} puntos por meta`,
  history: 'Evolución',
  noHistory: 'Tu gráfico empieza mañana, con un segundo día que comparar.',
  daily: 'Puntuación diaria',
  mean: 'Media de 30 días',
  point: (day, value, mean) => `${day}: ${value}, media ${mean}`,
};
