export const scroller = document.getElementById('scroller')!;
export const pageList = document.getElementById('pages')!;
