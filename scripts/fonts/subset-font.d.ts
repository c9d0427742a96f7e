declare module 'subset-font' {
  interface SubsetOptions {
    targetFormat: 'sfnt';
    keepFeatures: string[];
    preserveNameIds: number[];
    noHinting: boolean;
    noLayoutClosure: boolean;
    dropTables: string[];
  }

  export default function subsetFont(
    font: Buffer,
    characters: string,
    options: SubsetOptions,
  ): Promise<Buffer>;
}
