import type { ChapterContent } from '../src/domain/content';
import chapter01 from './chapters/01-introduction-and-terminology.json';
import chapter02 from './chapters/02-the-cell.json';
import chapter03 from './chapters/03-tissues.json';
import chapter04 from './chapters/04-human-anatomy.json';
import chapter05 from './chapters/05-skin-and-integument.json';
import chapter06 from './chapters/06-bones-and-joints.json';
import chapter07 from './chapters/07-skeletal-system.json';
import chapter08 from './chapters/08-muscle-physiology.json';
import chapter09 from './chapters/09-nervous-system.json';
import chapter10 from './chapters/10-special-senses.json';
import chapter11 from './chapters/11-endocrine-glands.json';
import chapter12 from './chapters/12-blood.json';
import chapter13 from './chapters/13-lymphatic-and-immune-systems.json';
import chapter14 from './chapters/14-cardiovascular-system.json';
import chapter15 from './chapters/15-urinary-system.json';
import chapter16 from './chapters/16-integumentary-system-part-2.json';
import chapter17 from './chapters/17-reproductive-system.json';
import chapter18 from './chapters/18-circulatory-system.json';
import chapter19 from './chapters/19-respiratory-system.json';
import chapter20 from './chapters/20-digestive-system.json';
import chapter21 from './chapters/21-embryology.json';
import chapter22 from './chapters/22-surgical-anatomy.json';

/** In display order. */
export const allChapters: ChapterContent[] = [
  chapter01,
  chapter02,
  chapter03,
  chapter04,
  chapter05,
  chapter06,
  chapter07,
  chapter08,
  chapter09,
  chapter10,
  chapter11,
  chapter12,
  chapter13,
  chapter14,
  chapter15,
  chapter16,
  chapter17,
  chapter18,
  chapter19,
  chapter20,
  chapter21,
  chapter22,
];
