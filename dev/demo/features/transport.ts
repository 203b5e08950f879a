import { getData } from "../api";
import type { DemoContext } from "../context";

const HISTORY_DAYS = 56;
const LAST_WEEKDAY = 5;

/** The student login rides the first route. `startsAt` is when its first stop is served. */
const ROUTES = [
  {
    name: "North Loop",
    busNumbers: ["12", "7"],
    startsAt: "07:35",
    stops: ["Lake View", "Market Square", "Central Station", "Old Bridge"],
  },
  {
    name: "East Line",
    busNumbers: ["3"],
    startsAt: "07:20",
    stops: ["Airport Road", "Tech Park", "Gandhi Nagar", "City Hospital", "Clock Tower"],
  },
  {
    name: "Hill Road",
    busNumbers: ["21"],
    startsAt: "07:45",
    stops: ["Temple Gate", "Tea Estate", "Post Office"],
  },
];

type RoutePlan = (typeof ROUTES)[number];

interface DemoRoute {
  id: string;
  busIds: string[];
  studentIds: string[];
  startsAt: string;
}

async function createRoute(
  { logins, tenant }: DemoContext,
  { name, busNumbers, startsAt, stops }: RoutePlan,
  studentIds: string[],
): Promise<DemoRoute> {
  const { api } = logins.admin;
  const orderedStops = [...stops, tenant.name].map((stop, order) => ({ name: stop, order }));
  const { id } = await getData(api.POST("/routes", { body: { name, stops: orderedStops } }));
  const buses = await Promise.all(
    busNumbers.map((number) => getData(api.POST("/buses", { body: { routeId: id, number } }))),
  );
  await getData(
    api.POST("/routes/{id}/students", { params: { path: { id } }, body: { studentIds } }),
  );
  return { id, busIds: buses.map((bus) => bus.id), studentIds, startsAt };
}

async function insertBoardings(context: DemoContext, route: DemoRoute): Promise<void> {
  const { calendar, random, sql, tenant } = context;
  const boardings = Array.from({ length: HISTORY_DAYS }, (_, index) => -index)
    .filter((dayOffset) => calendar.getWeekday(dayOffset) <= LAST_WEEKDAY)
    .flatMap((dayOffset) => {
      const date = calendar.getDate(dayOffset);
      const startTimestamp = Date.parse(calendar.getInstant(dayOffset, route.startsAt));
      return route.studentIds
        .filter(() => random.getFraction() < 0.86)
        .map((studentId) => ({
          bus_id: random.getFraction() < 0.6 ? route.busIds[0] : random.pickItem(route.busIds),
          student_id: studentId,
          scanned_at: new Date(startTimestamp + random.getInteger(0, 20 * 60) * 1000),
          date,
          manual: random.getFraction() < 0.02,
        }));
    })
    .filter((boarding) => boarding.scanned_at < new Date());

  await sql.query(
    `INSERT INTO boardings (id, tenant_id, route_id, bus_id, student_id, scanned_at, date, manual)
     SELECT gen_random_uuid(), $1, $2, bus_id, student_id, scanned_at, date, manual
     FROM json_populate_recordset(NULL::boardings, $3)`,
    [tenant.id, route.id, JSON.stringify(boardings)],
  );
}

export default async function loadTransport(context: DemoContext): Promise<void> {
  const { logins, random, students } = context;
  const otherIds = students.map(({ id }) => id).filter((id) => id !== logins.student.id);
  const riderIds = [logins.student.id, ...random.shuffleItems(otherIds)];
  // About half of the students take a bus.
  const riderCount = Math.floor(riderIds.length / 2 / ROUTES.length);

  for (const [index, plan] of ROUTES.entries()) {
    const studentIds = riderIds.slice(index * riderCount, (index + 1) * riderCount);
    await insertBoardings(context, await createRoute(context, plan, studentIds));
  }
}
