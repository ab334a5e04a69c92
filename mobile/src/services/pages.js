/** The items of every loaded page of an infinite query. `data` is undefined until one has loaded. */
export const listPageItems = (data) => data?.pages.flatMap((page) => page.items) ?? [];

/** The first page of an infinite query, which carries the totals, with the items of every page. */
export const joinPages = (data) => ({ ...data.pages[0], items: listPageItems(data) });
