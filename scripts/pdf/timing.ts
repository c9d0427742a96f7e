const WARMUP_COUNT = 10;
const SAMPLE_COUNT = 21;

/** The median wall time of each task. Tasks take turns, so background load affects all alike. */
export async function measureMedianMs(tasks: (() => unknown)[]): Promise<number[]> {
  const runs = tasks.map(task => ({ task, samples: [] as number[] }));
  for (let round = 0; round < WARMUP_COUNT + SAMPLE_COUNT; round++) {
    for (const { task, samples } of runs) {
      const start = performance.now();
      await task();
      samples.push(performance.now() - start);
    }
  }
  return runs.map(({ samples }) => {
    const sortedSamples = samples.slice(WARMUP_COUNT).sort((left, right) => left - right);
    return Number(sortedSamples[Math.floor(SAMPLE_COUNT / 2)]?.toFixed(2));
  });
}
