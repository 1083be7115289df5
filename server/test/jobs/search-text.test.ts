import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/clock.ts';
import { MAX_COMPLETION_COUNT } from '../../src/jobs/search/text-conditions.ts';
import { getTimeAgo } from '../support/clock.ts';
import { publishJob, publishJobs } from '../support/jobs.ts';
import { publishTopic } from '../topics/requests.ts';
import { getAsUser, searchIds, searchTitles } from './requests.ts';

function publishTitles(titles: string[]) {
  return publishJobs(titles.map((title) => ({ title, topics: [] })));
}

describe('words', () => {
  it.each([
    ['C++', 'C++ Developer', ['C# Developer', 'C Developer']],
    ['c#', 'C#/.NET Developer', ['C++ Developer']],
    ['C', 'C/C++ Developer', ['C# Developer', 'Consultant']],
    ['.NET', 'ASP.NET Developer', ['Net Zero Analyst', 'Network Engineer']],
    ['IT', 'IT Graduate', ['Audit Graduate', 'Italian Translator']],
    ['intern', 'Marketing Intern', ['Internal Auditor', 'International Sales Trainee']],
    ['internship', 'Marketing Intern', ['Internal Auditor', 'International Sales Trainee']],
    ['interns', 'Marketing Intern', ['Internal Auditor', 'International Sales Trainee']],
    ['UX', 'UX/UI Designer', ['Linux Engineer']],
    ['node', 'Node.js Developer', []],
    ['nodejs', 'Node.js Developer', []],
    ['node.js', 'NodeJS Developer', []],
    ['marketing', 'Marketing Intern', ['Capital Markets Analyst']],
    ['markets', 'Capital Markets Analyst', ['Marketing Intern']],
    ['engineering', 'Software Engineer', ['Engine Fitter']],
    ['strategies', 'Strategy Analyst', []],
    ['security', 'Security Analyst', ['Securities Analyst']],
    ['news', 'News Reporter', ['New Graduate']],
    ['frontend', 'Front End Developer', ['Front Office Analyst']],
    ['front end', 'Frontend Developer', ['Front Office Analyst']],
    ['M&A', 'M & A Analyst', ['Analyst, Boston MA']],
    ['r d', 'R&D Analyst', []],
    ['HR', 'HR Assistant', ['H&R Tax Assistant']],
    ['C', 'C & C++ Developer', ['Analyst, Washington D.C.']],
    ['J.P. Marlow', 'JPMarlow Analyst', []],
    ["master's", 'Masters Trainee', []],
    ['phd', 'Ph.D. Researcher', []],
    ['HR', 'Human Resources Assistant', ['Human Rights Officer']],
    ['human resources', 'HR Assistant', ['Natural Resources Analyst']],
    ['loreal', 'L’Oréal Trainee', []],
    ['estagiario', 'Estagiário(a) de Vendas', []],
    ['ＤＡＴＡ', 'Data Engineer', []],
    ['  DATA   analyst ', 'Graduate Data Analyst', ['Data Engineer']],
    ['実習', '夏季実習エンジニア', ['実験学習']],
    ['習', '夏季実習', []],
    ['стажер', 'Стажёр', []],
  ])('%j finds %j and not %j', async (q, expectedTitle, otherTitles) => {
    await publishTitles([expectedTitle, ...otherTitles]);

    expect(await searchTitles(q)).toEqual([expectedTitle]);
  });

  it('matches each word in a different field', async () => {
    const [zurichJob] = await publishJobs([
      { title: 'Risk Analyst', location: 'Zürich' },
      { title: 'Risk Analyst', location: 'Geneva' },
    ]);

    expect(await searchIds({ q: 'analyst zurich' })).toEqual([zurichJob.id]);
  });

  it("matches the gazetteer's names for the location", async () => {
    const [munichJob] = await publishJobs([{ location: 'München' }, { location: 'Vienna' }]);

    expect(await searchIds({ q: 'munich germany' })).toEqual([munichJob.id]);
  });

  it('matches the abbreviation of a country', async () => {
    const [leedsJob] = await publishJobs([{ location: 'Leeds' }, { location: 'Chicago' }]);

    expect(await searchIds({ q: 'uk analyst' })).toEqual([leedsJob.id]);
  });

  it('matches the current name of a topic', async () => {
    await publishTopic({ id: 'aviation', name: 'Aviation' });
    const [aviationJob] = await publishJobs([{ topics: ['aviation'] }, { topics: ['finance'] }]);

    await publishTopic({ id: 'aviation', name: 'Aerospace' });

    expect(await searchIds({ q: 'aerospace' })).toEqual([aviationJob.id]);
  });
});

describe('prefixes', () => {
  it.each([
    ['softw', 'Software Engineer', []],
    ['consult', 'Graduate Consultant', []],
    ['engineeri', 'Engineering Graduate', []],
    ['strategie', 'Trading Strategies Analyst', []],
    ['software eng', 'Software Engineer', ['Software Tester']],
    ['data s', 'Data Scientist', ['Data Engineer', "Master's Data Trainee"]],
    ['java', 'Java Developer', ['JavaScript Developer']],
    ['art', 'Art Handler', ['Artificial Intelligence Researcher']],
  ])('%j finds %j and not %j', async (q, expectedTitle, otherTitles) => {
    await publishTitles([expectedTitle, ...otherTitles]);

    expect(await searchTitles(q)).toEqual([expectedTitle]);
  });

  it('reads only the last word as a prefix', async () => {
    await publishTitles(['Software Engineer']);

    expect(await searchTitles('softw engineer')).toEqual([]);
  });

  it('finds every completion of a prefix that has more than MAX_COMPLETION_COUNT', async () => {
    const jobs = await publishTitles(
      Array.from({ length: MAX_COMPLETION_COUNT + 10 }, (_, index) => `Zone${index} Guide`),
    );

    expect(await searchTitles('zo')).toHaveLength(jobs.length);
  });
});

describe('order', () => {
  it('lists headline matches before description and topic matches, each newest first', async () => {
    await publishJobs([
      { id: 'description', description: 'Design things.', postedAt: getTimeAgo(1 * DAY_MS) },
      { id: 'topic', topics: ['design'], postedAt: getTimeAgo(2 * DAY_MS) },
      { id: 'company', company: 'Design Partners', postedAt: getTimeAgo(3 * DAY_MS) },
      { id: 'title', title: 'Design Intern', postedAt: getTimeAgo(4 * DAY_MS) },
    ]);

    expect(await searchIds({ q: 'design' })).toEqual(['company', 'title', 'description', 'topic']);
  });
});

describe('input', () => {
  it.each(['%', "' & !(", '\\', '🇺🇸'])('finds nothing for %j', async (q) => {
    await publishJob();

    expect(await searchTitles(q)).toEqual([]);
  });

  it('lists everything for a blank query', async () => {
    await publishJobs(3);

    expect(await searchTitles('   ')).toHaveLength(3);
  });

  it('rejects more than 100 characters and names q', async () => {
    const response = await getAsUser('/jobs', { q: 'a'.repeat(101) });

    expect(response.body).toMatchObject({ status: 400, detail: expect.stringContaining('query/q') });
  });
});
