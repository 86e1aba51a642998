"""Corrections to the published station file. Remove one when the publisher has fixed it."""

# The file names railway sections and operators. Keys have no whitespace.
LINE_NAMES = {
    "경부선": "1호선",
    "경인선": "1호선",
    "경원선": "1호선",
    "장항선": "1호선",
    "일산선": "3호선",
    "안산과천선": "4호선",
    "진접선": "4호선",
    "하남선": "5호선",
    "도시철도7호선": "7호선",
    "별내선": "8호선",
    "수도권광역철도8호선": "8호선",
    "서울도시철도9호선": "9호선",
    "수도권도시철도9호선": "9호선",
    "분당선": "수인분당선",
    "수인선": "수인분당선",
    "인천국제공항선": "공항철도",
    "인천지하철1호선": "인천1호선",
    "인천지하철2호선": "인천2호선",
    "수도권경량도시철도신림선": "신림선",
    "김포도시철도": "김포골드라인",
    "의정부": "의정부경전철",
    "수도권광역급행철도": "GTX-A",
}

# On this section of 경원선 the trains are those of 경의중앙선, not of 1호선.
GYEONGUI_JUNGANG_STATIONS = ["용산", "이촌", "서빙고", "한남", "옥수", "응봉", "왕십리"]

# The airport maglev is not a commuter line.
EXCLUDED_LINE_PATTERN = "자기부상"

# One transfer station with a different name on each line.
STATION_ALIASES = {"이수": "총신대입구"}

# (name, line, lat, lng)
MOVED_STATIONS = [
    ("양원", "경의중앙선", 37.60660, 127.10791),  # Published at 양원 in 경상북도.
    ("마곡", "5호선", 37.56018, 126.82545),  # Published at 발산.
    ("이촌", "4호선", 37.52230, 126.97473),  # Published at 신용산.
]

# The file lacks GTX-A: its own stations, as (name, line, lat, lng), and those that it shares.
ADDED_STATIONS = [
    ("동탄", "GTX-A", 37.20034, 127.09569),
    ("킨텍스", "GTX-A", 37.66532, 126.74843),
    ("운정중앙", "GTX-A", 37.71614, 126.72841),
]
ADDED_LINES = {"GTX-A": ["구성", "성남", "수서", "서울", "연신내", "대곡"]}
