// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
export interface paths {
    "/meta": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Meta
         * @description List the published datasets with their versions and sources.
         */
        get: operations["get_meta"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/datasets/regions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Regions */
        get: operations["get_regions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/datasets/sigungu-boundaries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Sigungu Boundaries */
        get: operations["get_sigungu_boundaries"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/datasets/dong-boundaries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Dong Boundaries */
        get: operations["get_dong_boundaries"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/datasets/workplace-density": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Workplace Density */
        get: operations["get_workplace_density"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/datasets/subway-stations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Subway Stations */
        get: operations["get_subway_stations"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/datasets/complex-points": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Complex Points */
        get: operations["get_complex_points"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/datasets/residence-stats/{statRegionCode}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Residence Stats */
        get: operations["get_residence_stats"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/datasets/purchase-complexes/{statRegionCode}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Purchase Complexes */
        get: operations["get_purchase_complexes"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/datasets/jeonse-complexes/{statRegionCode}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Jeonse Complexes */
        get: operations["get_jeonse_complexes"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/datasets/complex-details/{dongCode}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Complex Details */
        get: operations["get_complex_details"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Record Event
         * @description Add one to today's count of an allowlisted event.
         */
        post: operations["record_event"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Health
         * @description Check that the database is reachable and has published data.
         */
        get: operations["get_health"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /**
         * BoundariesResponse
         * @description Simplified boundaries of the districts or the dongs.
         */
        BoundariesResponse: {
            /** Dataset */
            dataset: string;
            /** Refmonth */
            refMonth: string;
            /**
             * Version
             * @description A hash of the content of all the dataset's partitions.
             */
            version: string;
            /** Issample */
            isSample: boolean;
            /** Rows */
            rows: components["schemas"]["RegionBoundary"][];
        };
        /** CompareSavedEvent */
        CompareSavedEvent: {
            /**
             * Ts
             * Format: date-time
             * @description Validated and discarded.
             */
            ts: string;
            /**
             * Installid
             * Format: uuid
             * @description Validated and discarded.
             */
            installId: string;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            name: "compare_saved";
            props: components["schemas"]["CompareSavedProps"];
        };
        /**
         * CompareSavedProps
         * @description This event has no properties.
         */
        CompareSavedProps: Record<string, never>;
        /** ComplexDetail */
        ComplexDetail: {
            /** Id */
            id: string;
            /** Name */
            name: string;
            /**
             * Type
             * @enum {string}
             */
            type: "apartment" | "villa" | "officetel";
            /** Dongcode */
            dongCode: string;
            /** Lat */
            lat: number | null;
            /** Lng */
            lng: number | null;
            /** Buildyear */
            buildYear: number | null;
            /** Units */
            units: number | null;
            nearestSubway: components["schemas"]["NearestSubway"] | null;
            nearestBusStop: components["schemas"]["NearestBusStop"] | null;
            /** Transactions */
            transactions: components["schemas"]["Transaction"][];
        };
        /**
         * ComplexDetailsResponse
         * @description One dong's complexes, with up to 36 months of contracts of both deal types.
         */
        ComplexDetailsResponse: {
            /** Dataset */
            dataset: string;
            /** Refmonth */
            refMonth: string;
            /**
             * Version
             * @description A hash of the content of all the dataset's partitions.
             */
            version: string;
            /** Issample */
            isSample: boolean;
            /** Rows */
            rows: components["schemas"]["ComplexDetail"][];
        };
        /** ComplexPoint */
        ComplexPoint: {
            /** Id */
            id: string;
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /** Subwaydistancem */
            subwayDistanceM: number;
        };
        /**
         * ComplexPointsResponse
         * @description Complexes that are more than 300 m from a station.
         */
        ComplexPointsResponse: {
            /** Dataset */
            dataset: string;
            /** Refmonth */
            refMonth: string;
            /**
             * Version
             * @description A hash of the content of all the dataset's partitions.
             */
            version: string;
            /** Issample */
            isSample: boolean;
            /** Rows */
            rows: components["schemas"]["ComplexPoint"][];
        };
        /**
         * ComplexSummariesResponse
         * @description One statistics region's complexes, with 12 months of contracts of one deal type.
         */
        ComplexSummariesResponse: {
            /** Dataset */
            dataset: string;
            /** Refmonth */
            refMonth: string;
            /**
             * Version
             * @description A hash of the content of all the dataset's partitions.
             */
            version: string;
            /** Issample */
            isSample: boolean;
            /** Rows */
            rows: components["schemas"]["ComplexSummary"][];
        };
        /** ComplexSummary */
        ComplexSummary: {
            /** Id */
            id: string;
            /** Name */
            name: string;
            /**
             * Type
             * @enum {string}
             */
            type: "apartment" | "villa" | "officetel";
            /** Dongcode */
            dongCode: string;
            /** Lat */
            lat: number | null;
            /** Lng */
            lng: number | null;
            /** Buildyear */
            buildYear: number | null;
            /** Units */
            units: number | null;
            nearestSubway: components["schemas"]["NearestSubway"] | null;
            nearestBusStop: components["schemas"]["NearestBusStop"] | null;
            /** Transactions */
            transactions: components["schemas"]["RecentTransaction"][];
        };
        /** DatasetMeta */
        DatasetMeta: {
            /** Dataset */
            dataset: string;
            /** Refmonth */
            refMonth: string;
            /** Sourcelabel */
            sourceLabel: string;
            /**
             * Fetchedat
             * Format: date-time
             */
            fetchedAt: string;
            /**
             * Version
             * @description A hash of the content of all the dataset's partitions.
             */
            version: string;
            /** Issample */
            isSample: boolean;
        };
        /** ErrorResponse */
        ErrorResponse: {
            /** Detail */
            detail: string;
        };
        /** HealthResponse */
        HealthResponse: {
            /**
             * Status
             * @constant
             */
            status: "ok";
        };
        /**
         * MultiPolygon
         * @description A GeoJSON MultiPolygon in WGS 84.
         */
        MultiPolygon: {
            /**
             * Type
             * @constant
             */
            type: "MultiPolygon";
            /** Coordinates */
            coordinates: number[][][][];
        };
        /** NearestBusStop */
        NearestBusStop: {
            /** Name */
            name: string;
            /** Distancem */
            distanceM: number;
        };
        /** NearestSubway */
        NearestSubway: {
            /** Stationid */
            stationId: string;
            /** Distancem */
            distanceM: number;
        };
        /**
         * Polygon
         * @description A GeoJSON Polygon in WGS 84.
         */
        Polygon: {
            /**
             * Type
             * @constant
             */
            type: "Polygon";
            /** Coordinates */
            coordinates: number[][][];
        };
        /**
         * RecentTransaction
         * @description A contract of the last 12 months that is not cancelled.
         */
        RecentTransaction: {
            /** Contractdate */
            contractDate: string;
            /** Aream2 */
            areaM2: number;
            /** Floor */
            floor: number | null;
            /** Pricemanwon */
            priceManwon: number;
            /** Isrenewal */
            isRenewal: boolean;
        };
        /** Region */
        Region: {
            /** Code */
            code: string;
            /**
             * Level
             * @enum {string}
             */
            level: "sido" | "sigungu" | "sigungu-group" | "dong";
            /** Nameko */
            nameKo: string;
            /** Parentcode */
            parentCode: string | null;
            /** Centroidlat */
            centroidLat: number | null;
            /** Centroidlng */
            centroidLng: number | null;
            /**
             * Statregioncode
             * @description The region for which residence statistics are published.
             */
            statRegionCode: string | null;
            /**
             * Formercodes
             * @description Abolished codes that this region replaces.
             */
            formerCodes: string[];
        };
        /** RegionBoundary */
        RegionBoundary: {
            /** Regioncode */
            regionCode: string;
            /** Boundary */
            boundary: components["schemas"]["Polygon"] | components["schemas"]["MultiPolygon"];
        };
        /**
         * RegionsResponse
         * @description Provinces, districts, groups of districts, and dongs.
         */
        RegionsResponse: {
            /** Dataset */
            dataset: string;
            /** Refmonth */
            refMonth: string;
            /**
             * Version
             * @description A hash of the content of all the dataset's partitions.
             */
            version: string;
            /** Issample */
            isSample: boolean;
            /** Rows */
            rows: components["schemas"]["Region"][];
        };
        /**
         * ResidenceStat
         * @description Pension members who work in the partition's region and live in `residenceCode`.
         */
        ResidenceStat: {
            /** Residencecode */
            residenceCode: string;
            /**
             * Ageband
             * @enum {string}
             */
            ageBand: "all" | "20" | "30" | "40" | "50" | "60+";
            /**
             * Sex
             * @enum {string}
             */
            sex: "all" | "M" | "F";
            /** Workercount */
            workerCount: number | null;
        };
        /**
         * ResidenceStatsResponse
         * @description Where the pension members who work in one statistics region live.
         */
        ResidenceStatsResponse: {
            /** Dataset */
            dataset: string;
            /** Refmonth */
            refMonth: string;
            /**
             * Version
             * @description A hash of the content of all the dataset's partitions.
             */
            version: string;
            /** Issample */
            isSample: boolean;
            /** Rows */
            rows: components["schemas"]["ResidenceStat"][];
        };
        /** ScreenViewEvent */
        ScreenViewEvent: {
            /**
             * Ts
             * Format: date-time
             * @description Validated and discarded.
             */
            ts: string;
            /**
             * Installid
             * Format: uuid
             * @description Validated and discarded.
             */
            installId: string;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            name: "screen_view";
            props: components["schemas"]["ScreenViewProps"];
        };
        /** ScreenViewProps */
        ScreenViewProps: {
            /**
             * Screen
             * @enum {string}
             */
            screen: "Disclaimer" | "WorkplaceSetup" | "Home" | "Map" | "Compare" | "More" | "NeighbourhoodDetail" | "ComplexDetail" | "NeighbourhoodSearch" | "Favourites" | "SavedComparisons" | "DataSources" | "Notices";
        };
        /** SubwayStation */
        SubwayStation: {
            /** Id */
            id: string;
            /** Name */
            name: string;
            /** Linenames */
            lineNames: string[];
            /** Dongcode */
            dongCode: string | null;
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
        };
        /**
         * SubwayStationsResponse
         * @description Stations with their lines.
         */
        SubwayStationsResponse: {
            /** Dataset */
            dataset: string;
            /** Refmonth */
            refMonth: string;
            /**
             * Version
             * @description A hash of the content of all the dataset's partitions.
             */
            version: string;
            /** Issample */
            isSample: boolean;
            /** Rows */
            rows: components["schemas"]["SubwayStation"][];
        };
        /**
         * Transaction
         * @description A contract of the last 36 months.
         */
        Transaction: {
            /** Contractdate */
            contractDate: string;
            /** Aream2 */
            areaM2: number;
            /** Floor */
            floor: number | null;
            /** Pricemanwon */
            priceManwon: number;
            /** Isrenewal */
            isRenewal: boolean;
            /**
             * Dealtype
             * @enum {string}
             */
            dealType: "purchase" | "jeonse";
            /** Cancelled */
            cancelled: boolean;
            /** Isdirectsale */
            isDirectSale: boolean;
        };
        /** WorkplaceDensity */
        WorkplaceDensity: {
            /** Regioncode */
            regionCode: string;
            /** Workercount */
            workerCount: number | null;
            /** Perkm2 */
            perKm2: number | null;
        };
        /**
         * WorkplaceDensityResponse
         * @description Pension members by the district and the dong of their workplace.
         */
        WorkplaceDensityResponse: {
            /** Dataset */
            dataset: string;
            /** Refmonth */
            refMonth: string;
            /**
             * Version
             * @description A hash of the content of all the dataset's partitions.
             */
            version: string;
            /** Issample */
            isSample: boolean;
            /** Rows */
            rows: components["schemas"]["WorkplaceDensity"][];
        };
        /** WorkplaceSetEvent */
        WorkplaceSetEvent: {
            /**
             * Ts
             * Format: date-time
             * @description Validated and discarded.
             */
            ts: string;
            /**
             * Installid
             * Format: uuid
             * @description Validated and discarded.
             */
            installId: string;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            name: "workplace_set";
            props: components["schemas"]["WorkplaceSetProps"];
        };
        /** WorkplaceSetProps */
        WorkplaceSetProps: {
            /** Sigungucode */
            sigunguCode: string;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    get_meta: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DatasetMeta"][];
                };
            };
            /** @description The request is invalid. */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The database is unreachable, not migrated or empty. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_regions: {
        parameters: {
            query?: {
                /** @description The dataset's version in `/meta`, used as a cache key. */
                version?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RegionsResponse"];
                };
            };
            /** @description The ETag matches `If-None-Match`. */
            304: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is invalid. */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The database is unreachable, not migrated or empty. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_sigungu_boundaries: {
        parameters: {
            query?: {
                /** @description The dataset's version in `/meta`, used as a cache key. */
                version?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BoundariesResponse"];
                };
            };
            /** @description The ETag matches `If-None-Match`. */
            304: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is invalid. */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The database is unreachable, not migrated or empty. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_dong_boundaries: {
        parameters: {
            query?: {
                /** @description The dataset's version in `/meta`, used as a cache key. */
                version?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BoundariesResponse"];
                };
            };
            /** @description The ETag matches `If-None-Match`. */
            304: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is invalid. */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The database is unreachable, not migrated or empty. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_workplace_density: {
        parameters: {
            query?: {
                /** @description The dataset's version in `/meta`, used as a cache key. */
                version?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WorkplaceDensityResponse"];
                };
            };
            /** @description The ETag matches `If-None-Match`. */
            304: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is invalid. */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The database is unreachable, not migrated or empty. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_subway_stations: {
        parameters: {
            query?: {
                /** @description The dataset's version in `/meta`, used as a cache key. */
                version?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SubwayStationsResponse"];
                };
            };
            /** @description The ETag matches `If-None-Match`. */
            304: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is invalid. */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The database is unreachable, not migrated or empty. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_complex_points: {
        parameters: {
            query?: {
                /** @description The dataset's version in `/meta`, used as a cache key. */
                version?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ComplexPointsResponse"];
                };
            };
            /** @description The ETag matches `If-None-Match`. */
            304: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is invalid. */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The database is unreachable, not migrated or empty. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_residence_stats: {
        parameters: {
            query?: {
                /** @description The dataset's version in `/meta`, used as a cache key. */
                version?: string | null;
            };
            header?: never;
            path: {
                statRegionCode: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ResidenceStatsResponse"];
                };
            };
            /** @description The ETag matches `If-None-Match`. */
            304: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The region code is unknown. */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request is invalid. */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The database is unreachable, not migrated or empty. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_purchase_complexes: {
        parameters: {
            query?: {
                /** @description The dataset's version in `/meta`, used as a cache key. */
                version?: string | null;
            };
            header?: never;
            path: {
                statRegionCode: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ComplexSummariesResponse"];
                };
            };
            /** @description The ETag matches `If-None-Match`. */
            304: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The region code is unknown. */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request is invalid. */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The database is unreachable, not migrated or empty. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_jeonse_complexes: {
        parameters: {
            query?: {
                /** @description The dataset's version in `/meta`, used as a cache key. */
                version?: string | null;
            };
            header?: never;
            path: {
                statRegionCode: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ComplexSummariesResponse"];
                };
            };
            /** @description The ETag matches `If-None-Match`. */
            304: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The region code is unknown. */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request is invalid. */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The database is unreachable, not migrated or empty. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_complex_details: {
        parameters: {
            query?: {
                /** @description The dataset's version in `/meta`, used as a cache key. */
                version?: string | null;
            };
            header?: never;
            path: {
                dongCode: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ComplexDetailsResponse"];
                };
            };
            /** @description The ETag matches `If-None-Match`. */
            304: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The region code is unknown. */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The request is invalid. */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The database is unreachable, not migrated or empty. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    record_event: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ScreenViewEvent"] | components["schemas"]["WorkplaceSetEvent"] | components["schemas"]["CompareSavedEvent"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The body exceeds 2048 bytes. */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request is invalid. */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The database is unreachable, not migrated or empty. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_health: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HealthResponse"];
                };
            };
            /** @description The request is invalid. */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description The database is unreachable, not migrated or empty. */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
}
