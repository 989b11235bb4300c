import { STANDING_CHART_STYLE } from './print-styles';
import { renderTable } from './table-html';
import { joinTextParts } from '../../entries/entry-text';
import { markup, type Markup } from '../markup';
import type { ReportStandingTest } from '../report';
import { renderStandingTestSvg } from '../svg/standing-test-svg';

function renderFindings({ findings }: ReportStandingTest): Markup {
  const paragraphs = findings.map(
    ({ title, details }) => markup`<p>${title}<small>${details}</small></p>`,
  );
  return markup`<div class="findings">${paragraphs}</div>`;
}

export function renderLatestStandingTest(test: ReportStandingTest): Markup {
  return markup`
    <p><strong>${test.resultText}</strong> · ${joinTextParts([test.readings.title, test.contextText])}</p>
    <div class="standing-test">
      <div>
        <p><small>Heart rate in bpm, by minutes standing</small></p>
        ${renderStandingTestSvg(test.entry, STANDING_CHART_STYLE)}
      </div>
      <div>${renderTable(test.readings)}</div>
    </div>
    ${renderFindings(test)}`;
}

export function renderEarlierStandingTest(test: ReportStandingTest): Markup {
  return markup`<div class="standing-test">
    <div>
      <h3>${test.readings.title} · ${test.resultText}</h3>
      <p>${test.contextText}</p>
      ${renderFindings(test)}
    </div>
    <div>${renderTable(test.readings)}</div>
  </div>`;
}
