"""Regenerates data/holidays.tsv. No build or test runs this script.

Usage:
    pip install holidays==0.112 pycountry==26.2.16
    python scripts/generate_holidays.py

Each line of the output is a key, a tab and a JSON value:

    countries               [{"code", "name"}]
    regions/IN              [{"code", "name"}]
    holidays/IN/2027        {"MM-DD": name}
    holidays/IN/KA/2027     the region's differences from its country; a null name removes the date
"""

import json
from collections.abc import Iterator
from pathlib import Path

import holidays
import pycountry

OUTPUT_PATH = Path(__file__).parent.parent / "data" / "holidays.tsv"
# The package knows India's lunar holidays up to 2035.
YEARS = range(2024, 2036)
NON_ISO_COUNTRY_NAMES = {"XK": "Kosovo"}


def get_country_name(country: str) -> str:
    if country in NON_ISO_COUNTRY_NAMES:
        return NON_ISO_COUNTRY_NAMES[country]
    record = pycountry.countries.get(alpha_2=country)
    return getattr(record, "common_name", record.name)


def get_region_name(country: str, region: str) -> str:
    aliases = holidays.country_holidays(country).get_subdivision_aliases()[region]
    # Aliases include abbreviations, such as "TG" for Telangana.
    names = [alias for alias in aliases if not alias.isupper()]
    if names:
        return names[0]
    record = pycountry.subdivisions.get(code=f"{country}-{region}")
    return record.name if record else region


def build_areas(names_by_code: dict[str, str]) -> list[dict[str, str]]:
    return [{"code": code, "name": name} for code, name in names_by_code.items()]


def load_holidays(country: str, region: str | None, year: int) -> dict[str, str]:
    calendar = holidays.country_holidays(country, subdiv=region, years=year, language="en_US")
    return {f"{date:%m-%d}": name for date, name in calendar.items() if date.year == year}


def generate_entries() -> Iterator[tuple[str, object]]:
    regions_by_country = dict(sorted(holidays.list_supported_countries(include_aliases=False).items()))
    yield "countries", build_areas({country: get_country_name(country) for country in regions_by_country})
    for country, regions in regions_by_country.items():
        yield f"regions/{country}", build_areas({region: get_region_name(country, region) for region in regions})

    for country, regions in regions_by_country.items():
        for year in YEARS:
            national = load_holidays(country, None, year)
            yield f"holidays/{country}/{year}", national
            for region in regions:
                regional = load_holidays(country, region, year)
                days = national.keys() | regional.keys()
                differences = {day: regional.get(day) for day in days if regional.get(day) != national.get(day)}
                yield f"holidays/{country}/{region}/{year}", differences


def write_data_file() -> None:
    with OUTPUT_PATH.open("w", encoding="utf-8", newline="\n") as output:
        for key, value in generate_entries():
            if value:
                text = json.dumps(value, ensure_ascii=False, separators=(",", ":"), sort_keys=True)
                output.write(f"{key}\t{text}\n")


if __name__ == "__main__":
    write_data_file()
