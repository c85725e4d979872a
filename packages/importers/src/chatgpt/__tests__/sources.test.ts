import { expect, it } from 'vitest';
import { findCitedSources } from '../sources';

const buildPage = (title: string) => ({ title, url: `https://${title}.example` });
const componentResults = {
  second: { state: { items: [buildPage('b')] } },
  first: { state: { items: [buildPage('a')] } },
  picture: { state: { images: [buildPage('picture')] } },
};
const model_dil_v2 = { appData: { opGenui: { componentResults } } };

it('lists the pages of Cite components in the order of the text', () => {
  const genui_components = ['second', 'first'].map(id => ({ component_resolution_id: id }));
  expect(findCitedSources({ model_dil_v2, genui_components })).toEqual(['b', 'a'].map(buildPage));
});

it('lists the pages of Cite components by id if their order is unknown', () => {
  expect(findCitedSources({ model_dil_v2 })).toEqual(['a', 'b'].map(buildPage));
});

it('lists the fallback_items of a reference', () => {
  const reference = { type: 'grouped_webpages', items: [], fallback_items: [buildPage('a')] };
  expect(findCitedSources({ content_references: [reference] })).toEqual([buildPage('a')]);
});
