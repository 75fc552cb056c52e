import type { Guide, Step } from './api';

export interface GuideProps {
  guide: Guide;
}

export interface GuideStep extends GuideProps {
  step: Step;
}
