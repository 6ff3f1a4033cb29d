import deburr from 'lodash-es/deburr.js';

const normalizeText = text => deburr(text).toLowerCase().replace(/['’]/g, '');

/** Keeps the items whose texts contain every word of `searchText`, ignoring case and accents. */
const filterBySearch = (items, searchText, getTexts) => {
  const words = normalizeText(searchText).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return items;
  }
  return items.filter(item => {
    const text = normalizeText(getTexts(item).join(' '));
    return words.every(word => text.includes(word));
  });
};

export { filterBySearch };
