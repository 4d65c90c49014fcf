import type {UploadPart} from '../src/platform/files';

// The DOM's FormData type replaces React Native's here, which also takes a URI descriptor.
declare global {
  interface FormData {
    append(name: string, value: UploadPart): void;
  }
}
