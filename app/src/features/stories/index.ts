export { StoriesView } from './components/StoriesView';
export { StoryEditor } from './components/StoryEditor';
export { storyType } from './components/story-type';
export { StrandedTexts } from './components/StrandedTexts';
export { useExport } from './hooks/useExport';
export { useStoryEditor } from './hooks/useStoryEditor';
