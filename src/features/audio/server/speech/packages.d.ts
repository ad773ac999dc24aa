// Neither package ships types. These cover what we call.

declare module 'sherpa-onnx-node' {
  interface VitsModel {
    model: string;
    tokens: string;
    noiseScale: number;
    noiseScaleW: number;
    lengthScale: number;
  }
  interface Generation {
    sid: number;
    speed: number;
    silenceScale: number;
    phonemeCodepoints: number[][];
  }
  export class OfflineTts {
    constructor(config: { model: { vits: VitsModel; numThreads: number } });
    generateAsync(request: { text: ''; generationConfig: Generation }): Promise<{ samples: Float32Array }>;
  }
}

declare module '@echogarden/espeak-ng-emscripten' {
  interface Espeak {
    /** Zero on success. */
    set_voice(name: string): number;
    synthesize_ipa(text: string): { ipa: string };
  }
  export default function load(): Promise<{ eSpeakNGWorker: new () => Espeak }>;
}
