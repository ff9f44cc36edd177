export const CROP_WIDTH_PX = 112;

export const PAGE_STYLE = `
  * { box-sizing: border-box; }
  body { max-width: 1080px; margin: 0 auto; padding: 32px 20px; background: #fff; color: #09090b;
    font: 15px/1.45 system-ui, -apple-system, "Segoe UI", Roboto, sans-serif;
    overflow-wrap: anywhere; print-color-adjust: exact; }
  h1, h2, h3, p, figure { margin: 0; }
  h1 { font-size: 28px; line-height: 1.2; margin-bottom: 4px; }
  h2 { font-size: 18px; margin: 28px 0 10px; break-after: avoid; }
  h2 + p { margin-bottom: 10px; break-after: avoid; }
  h3 { flex: 1; font-size: 15px; }
  a { color: inherit; text-decoration: none; }
  .quiet, time { color: #52525b; font-variant-numeric: tabular-nums; }
  .findings { margin-top: 16px; font-size: 20px; font-weight: 700; }
  .findings a { color: #b42318; }
  .tally { margin-top: 16px; font-size: 18px; font-weight: 700; }
  .review { margin-bottom: 10px; font-weight: 600; }
  .strip { display: flex; flex-wrap: wrap; gap: 4px; }
  .strip a { min-width: 30px; padding: 4px; border: 1px solid transparent; border-radius: 6px;
    font-size: 12px; font-weight: 700; text-align: center; }
  .tag { padding: 2px 8px; border-radius: 6px; font-size: 12px; font-weight: 700;
    white-space: nowrap; }
  .good { background: #dcfce7; color: #016630; }
  .doubt { background: #ffedd4; color: #9f2d00; }
  .bad { background: #c10007; color: #fff; }
  .plain { background: #f4f4f5; color: #3f3f46; }
  table { width: 100%; border-collapse: collapse; }
  tr { border-top: 1px solid #e4e4e7; break-inside: avoid; }
  th, td { padding: 7px 12px 7px 0; text-align: left; vertical-align: top; }
  #attention th { width: 32%; }
  #attention td:first-of-type { width: 96px; }
  #readings { overflow-x: auto; }
  #readings th, #readings td { vertical-align: middle; font-variant-numeric: tabular-nums; }
  #readings td:first-child { width: ${CROP_WIDTH_PX + 12}px; }
  #readings tbody th { min-width: 120px; }
  #readings p { font-size: 12px; }
  thead tr { border: 0; color: #52525b; font-size: 12px; }
  thead th, .value, .unit, .change { white-space: nowrap; }
  .value { padding-right: 6px; text-align: right; }
  td.value { font-size: 22px; font-weight: 700; }
  .alert .value, .alert .unit, .alert .change { color: #9f2d00; }
  .crop { display: block; width: ${CROP_WIDTH_PX}px; aspect-ratio: 4 / 3; border-radius: 8px;
    background: #18181b; }
  .trend { display: block; fill: #155dfc; }
  .trend polyline { fill: none; stroke: #155dfc; stroke-width: 2; stroke-linejoin: round; }
  .trend line { stroke: #71717b; stroke-dasharray: 3; }
  .trend .band { fill: #dcfce7; }
  .trend .out { fill: #ca3500; }
  .cards { display: grid; grid-template-columns: repeat(auto-fill, minmax(300px, 1fr)); gap: 14px; }
  article { overflow: hidden; border: 1px solid #d4d4d8; border-radius: 12px; break-inside: avoid; }
  article header, figcaption { display: flex; flex-wrap: wrap; align-items: baseline; gap: 4px 8px;
    padding: 8px 12px; }
  figcaption { font-size: 13px; }
  .number { color: #52525b; font-variant-numeric: tabular-nums; }
  img { display: block; width: 100%; aspect-ratio: 16 / 9; object-fit: contain; background: #18181b; }
  .absent { display: grid; place-items: center; aspect-ratio: 16 / 9; padding: 12px;
    background: #f4f4f5; color: #52525b; font-weight: 600; text-align: center; }
  .note { width: 100%; font-size: 15px; font-weight: 600; white-space: pre-wrap; }
  .problem { padding: 8px 12px; color: #9f2d00; font-size: 13px; }
  @media (min-width: 720px) { .cards { grid-template-columns: 1fr 1fr; } }
  @page { margin: 12mm; }
  @media print {
    body { padding: 0; font-size: 12px; }
    .cards { grid-template-columns: 1fr 1fr; gap: 10px; }
    img { background: none; }
  }
`;
