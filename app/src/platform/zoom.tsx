export {
  ResumableZoom as Zoom,
  type ResumableZoomRefType as ZoomRef,
} from 'react-native-zoom-toolkit';

/** A phone has it built in. */
export const fetchZoom = async (): Promise<void> => undefined;
