declare module "react-native-zeroconf" {
  interface Service {
    name: string;
    port: number;
    addresses?: string[];
    txt?: Record<string, unknown>;
  }

  export default class Zeroconf {
    on(event: "resolved" | "published", listener: (service: Service) => void): void;
    on(event: "error", listener: (error: Error) => void): void;
    scan(type: string, protocol: string, domain: string): void;
    stop(): void;
    publishService(
      type: string,
      protocol: string,
      domain: string,
      name: string,
      port: number,
      txt: Record<string, string>,
    ): void;
    unpublishService(name: string): void;
  }
}
