import type { CvContent } from '../generated';
import { ILLUSTRATION_CVS } from './illustrationCvs';

/** Without any of these sections a page is almost blank, and the templates look alike. */
export function isNearlyEmpty({ summary, experience, education, projects }: CvContent): boolean {
  return !summary && experience.length + education.length + projects.length === 0;
}

/** Keeps what the user has entered, and fills the main sections from the illustration CV. */
export function addSampleContent(cv: CvContent): CvContent {
  const sample = ILLUSTRATION_CVS[cv.language];
  return {
    ...cv,
    fullName: cv.fullName || sample.fullName,
    headline: cv.headline ?? sample.headline,
    summary: sample.summary,
    experience: sample.experience,
    education: sample.education,
    skills: cv.skills.length > 0 ? cv.skills : sample.skills,
    languages: cv.languages.length > 0 ? cv.languages : sample.languages,
  };
}
