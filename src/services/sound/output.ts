import type {
  AudioBuffer,
  AudioContext,
  GainNode,
} from 'react-native-audio-api';
import { FADE_SEC, framesIn, risingFade } from '../../utils/synthesis/fade';

/** Samples made ready for the device. It loops if it has a `loopStart`. */
export type Clip = { buffer: AudioBuffer; loopStart?: number };

/** A clip that is playing, or about to. All times are frames. */
export type Voice = {
  clip: Clip;
  /** When the clip's first frame plays, or would have. */
  origin: number;
  /** When its fade-in is over. */
  settled: number;
  /** When it is silent at the latest. */
  end: number;
  fadeOut(at: number): void;
  cut(): void;
  onEnded(callback: () => void): void;
};

type Start = {
  at: number;
  /** Enter a loop this many frames in, under a fade. */
  joinAt?: number;
  /** The device stops a loop here, even if JavaScript has stalled. */
  deadline?: number;
};

/**
 * The audio graph: buffer, voice gain, master gain. docs/sound.md explains
 * the rules that the phone's audio core sets for it.
 */
export class Output {
  readonly rate: number;
  private readonly master: GainNode;
  private readonly rise: Float32Array;
  private readonly fall: Float32Array;
  private level = 1;
  private voices: Voice[] = [];

  constructor(readonly context: AudioContext) {
    this.rate = context.sampleRate;
    this.master = context.createGain();
    this.master.connect(context.destination);
    this.rise = risingFade(this.rate);
    this.fall = this.rise.map(gain => 1 - gain);
  }

  get running() {
    return this.context.state === 'running';
  }

  /** The next frame that the device will render. */
  get now() {
    return this.frames(this.context.currentTime);
  }

  frames(seconds: number) {
    return framesIn(seconds, this.rate);
  }

  clip(samples: Float32Array<ArrayBuffer>, loopStart?: number): Clip {
    const buffer = this.context.createBuffer(1, samples.length, this.rate);
    buffer.copyToChannel(samples, 0);
    return { buffer, loopStart };
  }

  setLevel(level: number) {
    if (level !== this.level) {
      this.master.gain.value = this.level = level;
    }
  }

  play(clip: Clip, { at, joinAt, deadline }: Start): Voice {
    const { context, rate } = this;
    const source = context.createBufferSource();
    const fader = context.createGain();
    source.buffer = clip.buffer;
    if (clip.loopStart !== undefined) {
      source.loop = true;
      source.loopStart = clip.loopStart / rate;
      // Setting the buffer sets loopEnd to its duration, which the phone can
      // truncate by a frame. An end of 0 would make it ignore loopStart, while
      // one past the buffer is clamped to exactly its length.
      source.loopEnd = clip.buffer.duration + 1;
    }
    if (joinAt !== undefined) {
      fader.gain.value = 0;
      fader.gain.setValueCurveAtTime(this.rise, at / rate, FADE_SEC);
    }
    source.connect(fader);
    fader.connect(this.master);
    source.start(at / rate, (joinAt ?? 0) / rate);
    if (deadline !== undefined) {
      source.stop(deadline / rate);
    }

    // The device may have rendered past `at` while the nodes were being made.
    const start = joinAt === undefined ? Math.max(at, this.now) : at;
    const voice: Voice = {
      clip,
      origin: start - (joinAt ?? 0),
      settled: start + this.rise.length,
      end: deadline ?? start + clip.buffer.length,
      fadeOut: frame => {
        voice.end = frame + this.fall.length;
        source.stop(voice.end / rate);
        fader.gain.setValueCurveAtTime(this.fall, frame / rate, FADE_SEC);
      },
      cut: () => source.stop(0),
      onEnded: callback => {
        source.onEnded = callback;
      },
    };
    this.voices = [...this.unfinished(), voice];
    return voice;
  }

  /** Drops what a halted device would otherwise play on when it resumes. */
  cutAll() {
    this.unfinished().forEach(voice => voice.cut());
    this.voices = [];
  }

  /** Waits on the device, since Android runs no timers in the background. */
  afterLastVoice(callback: () => void) {
    const last = this.unfinished().pop();
    if (last) {
      last.onEnded(callback);
    } else {
      callback();
    }
  }

  private unfinished() {
    const { now } = this;
    return this.voices.filter(voice => voice.end > now);
  }
}
